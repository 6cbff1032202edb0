import { sortBy } from '../../functions/common/Lists.js';
import { useTicking } from '../../includes/hooks/useTicking.js';
import { isListed, stateOf } from '../../includes/reminders/Reminder.js';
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
import { REMINDER_ICONS } from './ReminderChoices.js';

function ReminderRow({ reminder }) {
    const { reminders, notices } = useServices();
    const { id, stopName, headsign, departAt, minutesBefore } = reminder;
    const state = useTicking(nowMs => stateOf(reminder, nowMs));
    const [isSet, time] = [state === 'set', dayAndTime(departAt)];
    const words = t(`reminder.state.${state}`, { minutes: minutesBefore });
    return (
        <ListRow
            icon={REMINDER_ICONS[state]}
            title={t('bus.departs', { time })}
            detail={dotted(stopName, boundFor(headsign), isSet && words)}
            note={!isSet && words}
            action={
                <IconButton
                    icon="close"
                    label={t(isSet ? 'reminder.cancelNamed' : 'reminder.removeNamed', { time })}
                    onPress={() => notices.saving(reminders.cancel(id), isSet ? t('reminder.cancelled') : undefined)}
                />
            }
        />
    );
}

export default function ReminderListScreen() {
    const inOrder = sortBy(useStored('reminders'), reminder => Date.parse(reminder.departAt));
    const listed = inOrder.slice(useTicking(nowMs => inOrder.filter(reminder => !isListed(reminder, nowMs)).length));
    return (
        <Page title={t('reminder.list')}>
            <Scroller>
                {listed.length > 0 ? (
                    <RowsCard>
                        {listed.map(reminder => (
                            <ReminderRow key={reminder.id} reminder={reminder} />
                        ))}
                    </RowsCard>
                ) : (
                    <NothingHere icon="bell-outline" title={t('reminder.noneTitle')} text={t('reminder.noneText')} />
                )}
            </Scroller>
        </Page>
    );
}
