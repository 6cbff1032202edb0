import { useTicking } from '../../includes/hooks/useTicking.js';
import { ringMsOf } from '../../includes/reminders/Reminders.js';
import { useServices, useStored } from '../../includes/Services.js';
import { dayAndTime, dotted } from '../../includes/text/Format.js';
import { boundFor } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import { IconButton } from '../ui/Buttons.js';
import { RowsCard } from '../ui/Card.js';
import { Scroller } from '../ui/Content.js';
import ListRow from '../ui/ListRow.js';
import NothingHere from '../ui/NothingHere.js';
import Page from '../ui/Page.js';

export default function ReminderListScreen() {
    const { reminders, notices } = useServices();
    const inOrder = [...useStored('reminders')].sort((a, b) => ringMsOf(a) - ringMsOf(b));
    const pending = inOrder.slice(useTicking(nowMs => inOrder.filter(reminder => ringMsOf(reminder) <= nowMs).length));
    const row = ({ id, stopName, headsign, departAt, minutesBefore }) => (
        <ListRow
            key={id}
            icon="bell-outline"
            title={t('bus.departs', { time: dayAndTime(departAt) })}
            detail={dotted(stopName, boundFor(headsign), t('reminder.choice', { minutes: minutesBefore }))}
            action={
                <IconButton
                    icon="close"
                    label={t('reminder.cancelNamed', { time: dayAndTime(departAt) })}
                    onPress={() => notices.saving(reminders.cancel(id), t('reminder.cancelled'))}
                />
            }
        />
    );
    return (
        <Page title={t('reminder.list')}>
            <Scroller>
                {pending.length > 0 ? (
                    <RowsCard>{pending.map(row)}</RowsCard>
                ) : (
                    <NothingHere icon="bell-outline" title={t('reminder.noneTitle')} text={t('reminder.noneText')} />
                )}
            </Scroller>
        </Page>
    );
}
