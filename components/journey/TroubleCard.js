import { calendarDayAt } from '../../functions/common/Time.js';
import { useTicking } from '../../includes/hooks/useTicking.js';
import { ifMissedWords, troubleWords } from '../../includes/journey/JourneyWords.js';
import { legsOf } from '../../includes/journey/Legs.js';
import { useWayOn } from '../../includes/journey/useWayOn.js';
import { withWayOn } from '../../includes/journey/WayOn.js';
import { useServices } from '../../includes/Services.js';
import { clockTimeFrom, dotted, fareLabel } from '../../includes/text/Format.js';
import { lineWithId, poleName } from '../../includes/text/LineWords.js';
import { placeName } from '../../includes/text/PlaceWords.js';
import { t } from '../../includes/text/Text.js';
import Banner from '../ui/Banner.js';
import { Button } from '../ui/Buttons.js';
import Card from '../ui/Card.js';
import Heading from '../ui/Heading.js';
import Label, { Figure, FigureLine } from '../ui/Label.js';
import { Column } from '../ui/Layout.js';
import { BusTitle } from '../ui/LineBadge.js';
import { ResultError, SkeletonLine } from '../ui/Loaded.js';
import Pill from '../ui/Pill.js';

function WayOnCard({ wayOn: { exit, route, lines }, to, onTake }) {
    const today = useTicking(calendarDayAt);
    const timeOf = iso => clockTimeFrom(today, iso);
    return (
        <Card isSelected>
            <Heading size="body" title={t('journey.wayOn')}>
                {route.overnightWait && <Pill tone="late" label={t('journey.overnight')} />}
            </Heading>
            <FigureLine>
                <Figure>{timeOf(route.arriveAt)}</Figure>
                {dotted(
                    `${t('bus.arrivesMark')} ${placeName(route.legs.at(-1)?.to ?? to)}`,
                    route.walkMinutes > 0 && t('route.walk', { minutes: route.walkMinutes })
                )}
            </FigureLine>
            {exit.callIndex !== null && (
                <Label bold>{t('journey.getOffAt', { name: exit.call.name, time: timeOf(exit.time) })}</Label>
            )}
            {route.legs
                .filter(leg => leg.type === 'bus')
                .map(leg => (
                    <Column key={leg.tripId} gap="xs">
                        <BusTitle line={lineWithId(lines, leg.lineId)} headsign={leg.headsign} via={leg.via} />
                        <Label size="small" tone="muted">
                            {dotted(
                                `${leg.from.label} ${t('bus.departs', { time: timeOf(leg.departAt) })}`,
                                poleName(leg),
                                fareLabel(leg.fareYen, leg.lowestFareYen)
                            )}
                        </Label>
                    </Column>
                ))}
            <Button kind="main" label={t('journey.takeWayOn')} onPress={onTake} />
        </Card>
    );
}

/** What has broken the journey, and the best way on. */
export default function TroubleCard({ itinerary, guidance }) {
    const { journeys, notices } = useServices();
    const { wayOn, error, retry } = useWayOn(itinerary, guidance);
    const [lost] = legsOf(itinerary)[guidance.trouble.legIndex].rides;
    function take() {
        journeys.change(journey => withWayOn(journey, guidance.legIndex, wayOn));
        const walk = { name: placeName(itinerary.to), minutes: wayOn.route.walkMinutes };
        notices.toast(journeys.getState().journey ? t('journey.changed') : t('journey.barWalk', walk));
    }
    return (
        <>
            <Banner tone="alarm" icon="alert" text={troubleWords(itinerary, guidance.trouble)} />
            {wayOn && <WayOnCard wayOn={wayOn} to={itinerary.to} onTake={take} />}
            {wayOn === null && <Banner text={t('journey.noWayOn')} />}
            {wayOn === undefined && !error && (
                <Card accessible role="progressbar" aria-label={t('journey.searching')}>
                    <SkeletonLine width="45%" />
                    <SkeletonLine width="85%" />
                </Card>
            )}
            {wayOn === undefined && error && lost.next && <Banner icon="bus-clock" text={ifMissedWords(lost)} />}
            <ResultError error={error} retry={retry} answer={wayOn} />
        </>
    );
}
