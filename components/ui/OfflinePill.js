import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOffline } from '../../includes/Services.js';
import { dayAndTime } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { SPACE, TOUCH } from '../../includes/Theme.js';
import { Dialog } from './Dialogs.js';
import Pill from './Pill.js';
import Tappable from './Tappable.js';

export default function OfflinePill({ fetchedAt }) {
    const [isExplaining, setExplaining] = useState(false);
    if (!useIsOffline()) {
        return null;
    }
    const label = fetchedAt ? t('offline.since', { time: dayAndTime(fetchedAt) }) : t('offline.label');
    return (
        <>
            <Tappable label={label} style={styles.target} onPress={() => setExplaining(true)}>
                <Pill tone="late" icon="cloud-off-outline" label={label} />
            </Tappable>
            {isExplaining && (
                <Dialog title={t('offline.title')} text={t('offline.text')} onClose={() => setExplaining(false)} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    target: {
        minHeight: TOUCH,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: SPACE.l,
        paddingVertical: SPACE.s
    }
});
