import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { useServices, useStored } from '../../includes/Services.js';
import { t } from '../../includes/text/Text.js';
import Banner from '../ui/Banner.js';
import { Button } from '../ui/Buttons.js';
import NothingHere from '../ui/NothingHere.js';

export default function NoClips() {
    const navigation = useNavigation();
    const { clips } = useServices();
    const hasSavedRoutes = useStored('savedRoutes').length > 0;
    if (useStore(clips, state => state.isUnreadable)) {
        return (
            <Banner
                tone="alarm"
                text={t('clips.unreadable')}
                action={{ label: t('common.retry'), onPress: clips.load }}
            />
        );
    }
    const findPair = <Button label={t('clips.findPair')} onPress={() => navigation.push('StopToStop')} />;
    // The full explanation would push a saved route off a small screen.
    return hasSavedRoutes ? (
        findPair
    ) : (
        <NothingHere icon="bookmark-outline" title={t('clips.emptyTitle')} text={t('clips.emptyText')}>
            {findPair}
            <Button
                kind="plain"
                label={t('clips.findTimetable')}
                onPress={() => navigation.push('StopSearch', { next: 'LinePicker' })}
            />
        </NothingHere>
    );
}
