import { isCalledOff } from '../../functions/common/Buses.js';
import { coachBetween } from '../../includes/highway/Coaches.js';
import { coachAsText } from '../../includes/highway/CoachWords.js';
import { useCoachRides } from '../../includes/highway/useCoachRides.js';
import { useShareAction } from '../../includes/route/useShareAction.js';
import { clockTimeFrom, dayLabel, dotted, fareLabel } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import BusNews from '../live/BusNews.js';
import HolidayNotice from '../ui/HolidayNotice.js';
import { IconButton } from '../ui/Buttons.js';
import { RowsCard } from '../ui/Card.js';
import { Scroller } from '../ui/Content.js';
import Heading from '../ui/Heading.js';
import Label from '../ui/Label.js';
import Page from '../ui/Page.js';
import ChoiceRow from './ChoiceRow.js';
import CoachActions from './CoachActions.js';
import CoachCard from './CoachCard.js';
import CoachLinks from './CoachLinks.js';

export default function CoachDetailScreen({ navigation, route }) {
    const { coach: chosen, line, day, alerts, fetchedAt } = route.params;
    const [ride] = useCoachRides([chosen.ride]);
    const coach = { ...chosen, ride, from: ride.boardings[chosen.ride.boardings.indexOf(chosen.from)] };
    const { from, to } = coach;
    const share = useShareAction(() => coachAsText(coach, line));
    const isOneFare = ride.fareYen !== null && ride.fareYen === ride.lowestFareYen;

    /** A call's row. `choice` is the coach as it would be if the rider chose that call. */
    function row(call, timeKey, choice) {
        const openMap = () => navigation.push('StopMap', { stopId: call.stopId, stopName: call.name, pole: call });
        return (
            <ChoiceRow
                key={call.stopId + call.time}
                title={`${t(timeKey, { time: clockTimeFrom(day, call.time) })} ${call.name}`}
                detail={dotted(call.pole, !isOneFare && fareLabel(choice.fareYen, choice.lowestFareYen))}
                note={(call.isSkipped || (call.bus && isCalledOff(call.bus))) && t('bus.skipped')}
                isChosen={call === from || call === to}
                action={
                    <IconButton icon="map-outline" tone="muted" label={t('highway.mapOf', call)} onPress={openMap} />
                }
                onPress={() => navigation.setParams({ coach: choice })}
            />
        );
    }

    return (
        <Page title={t('highway.detail')} subtitle={`${t('highway.date')} ${dayLabel(day)}`} actions={[share]}>
            <Scroller>
                <CoachCard coach={coach} line={line} day={day} />
                <BusNews bus={from.bus} line={line} alerts={alerts} fetchedAt={fetchedAt} />
                <HolidayNotice of={[ride]} />
                <CoachActions coach={coach} line={line} />
                <Heading size="body" title={t('highway.boardings')} />
                <RowsCard>
                    {ride.boardings.map(call => row(call, 'bus.departs', coachBetween(ride, call, to)))}
                </RowsCard>
                <Heading size="body" title={t('highway.alightings')} />
                <RowsCard>
                    {ride.alightings.map(call => row(call, 'bus.arrives', coachBetween(ride, from, call)))}
                </RowsCard>
                <Heading size="body" title={t('highway.notes')} />
                {ride.notes.map(note => (
                    <Label key={note}>{note}</Label>
                ))}
                <CoachLinks ride={ride} />
                <Label size="small" tone="muted">
                    {t('highway.bookNote')}
                </Label>
            </Scroller>
        </Page>
    );
}
