import { useState } from 'react';

import { useServices, useStored } from '../../includes/Services.js';
import { THEME_CHOICES } from '../../includes/stores/Preferences.js';
import { t } from '../../includes/text/Text.js';
import { usePlanStatus } from '../premium/usePlanStatus.js';
import { useRestore } from '../premium/useRestore.js';
import { RowsCard } from '../ui/Card.js';
import { Segments } from '../ui/Choices.js';
import { Scroller } from '../ui/Content.js';
import { Dialog } from '../ui/Dialogs.js';
import Heading from '../ui/Heading.js';
import ListRow from '../ui/ListRow.js';
import { useLock } from '../ui/Lock.js';
import Page from '../ui/Page.js';

export default function OtherScreen({ navigation }) {
    const { theme, cache, notices } = useServices();
    const [themeChoice = 'system'] = useStored('theme');
    const { isLocked, gate } = useLock();
    const [isRestoring, restore] = useRestore();
    const [isClearing, setClearing] = useState(false);
    const opens = screen => () => navigation.push(screen);

    function clearCache() {
        setClearing(false);
        notices.saving(cache.clear(), t('other.cacheCleared'));
    }

    return (
        <Page title={t('tabs.other')}>
            <Scroller>
                <RowsCard>
                    <ListRow
                        icon="bus-side"
                        title={t('highway.title')}
                        detail={t('highway.text')}
                        onPress={opens('HighwaySearch')}
                    />
                    <ListRow icon="bus-multiple" title={t('operators.title')} onPress={opens('Operators')} />
                    <ListRow icon="bell-outline" title={t('reminder.list')} onPress={opens('ReminderList')} />
                </RowsCard>
                <RowsCard>
                    <ListRow
                        icon="crown-outline"
                        title={t('premium.title')}
                        detail={usePlanStatus()}
                        onPress={opens('Premium')}
                    />
                    <ListRow
                        icon="home-outline"
                        title={t('other.homeWork')}
                        isLocked={isLocked}
                        onPress={gate('places', opens('HomeWork'))}
                    />
                    <ListRow
                        icon="restore"
                        title={t('premium.restore')}
                        disabled={isRestoring}
                        onPress={() => restore()}
                    />
                </RowsCard>
                <Heading size="body" title={t('other.theme')} />
                <Segments
                    options={THEME_CHOICES.map(value => ({ value, label: t(`other.themes.${value}`) }))}
                    value={themeChoice}
                    onChange={value => notices.saving(theme.choose(value))}
                />
                <RowsCard>
                    <ListRow
                        icon="delete-sweep-outline"
                        title={t('other.clearCache')}
                        onPress={() => setClearing(true)}
                    />
                    <ListRow icon="information-outline" title={t('about.title')} onPress={opens('AppInfo')} />
                </RowsCard>
            </Scroller>
            {isClearing && (
                <Dialog
                    title={t('other.clearCache')}
                    text={t('other.clearCacheText')}
                    confirm={{ kind: 'danger', label: t('common.delete'), onPress: clearCache }}
                    onClose={() => setClearing(false)}
                />
            )}
        </Page>
    );
}
