import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';

import { MOST_TEXT_SCALE } from '../../includes/hooks/useTextScale.js';
import { useServices } from '../../includes/Services.js';
import { t } from '../../includes/text/Text.js';
import { Dialog } from './Dialogs.js';

export default function Notices() {
    const navigation = useNavigation();
    const { notices } = useServices();
    const { toast, lock } = useStore(notices);

    // The snackbar is a live region, which Android reads out and iOS does not.
    useEffect(() => {
        if (toast && Platform.OS === 'ios') {
            AccessibilityInfo.announceForAccessibilityWithOptions(toast.text, { queue: true });
        }
    }, [toast]);

    function seePremium() {
        notices.showLock(null);
        navigation.navigate('Premium');
    }

    return (
        <>
            {toast && (
                <Snackbar
                    key={toast.text}
                    visible
                    duration={4000}
                    maxFontSizeMultiplier={MOST_TEXT_SCALE}
                    onDismiss={() => notices.toast(null)}
                    wrapperStyle={styles.aboveButtons}
                    pointerEvents="none"
                >
                    {toast.text}
                </Snackbar>
            )}
            {lock && (
                <Dialog
                    title={t(`lock.${lock}.title`, { defaultValue: t('lock.title') })}
                    text={t(`lock.${lock}.text`)}
                    closeLabel={t('lock.later')}
                    confirm={{ label: t('lock.see'), onPress: seePremium }}
                    onClose={() => notices.showLock(null)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    aboveButtons: { bottom: 128, maxWidth: 560, alignSelf: 'center' }
});
