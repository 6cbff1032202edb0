import { useNavigation } from '@react-navigation/native';

import { timetableDayAt } from '../../functions/common/Days.js';
import { useTicking } from '../../includes/hooks/useTicking.js';
import { useLiveBuses } from '../../includes/live/useLiveBuses.js';
import { useWeeks } from '../../includes/timetable/useWeeks.js';
import { useServices } from '../../includes/Services.js';
import {
    afterThat,
    busStatuses,
    countdownLabel,
    signOf,
    spokenStatuses,
    whereStatus
} from '../../includes/live/BusStatus.js';
import { clockTime, dotted, laterDayLabel, spoken } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { comingBuses } from '../../includes/timetable/Weeks.js';
import Card from '../ui/Card.js';
import { CountdownPill, Ticking } from '../ui/Countdown.js';
import Label from '../ui/Label.js';
import { Row } from '../ui/Layout.js';
import { BusTitle } from '../ui/LineBadge.js';
import { SkeletonLine } from '../ui/Loaded.js';
import Pill, { Pills } from '../ui/Pill.js';

function useComing(clip, weeks) {
    const { clock } = useServices();
    const liveBuses = useLiveBuses(clip.stopId, Boolean(weeks?.some(week => week.line.hasRealtime)));
    const coming = weeks && comingBuses(weeks, clip.directions, liveBuses, clock.now());
    // Drawn again when a bus's time passes or the day turns, and not with every minute.
    useTicking(
        nowMs => `${timetableDayAt(nowMs)} ${coming?.buses.findIndex(bus => Date.parse(bus.scheduledTime) >= nowMs)}`
    );
    return (
        coming && {
            ...coming,
            laterDay:
                coming.laterBus && (laterDayLabel(coming.laterBus.scheduledTime, clock.now()) ?? t('time.thisMorning'))
        }
    );
}

export default function ClipCard({ clip }) {
    const navigation = useNavigation();
    const { stopId, stopName, directions } = clip;
    const { weeks, hasGoneLines, error } = useWeeks(clip);
    const coming = useComing(clip, weeks);
    const isGone = weeks?.length === 0;
    const bus = coming?.buses[0] ?? coming?.laterBus;
    const line = bus && weeks.find(week => week.line.id === bus.lineId).line;

    const open = () =>
        navigation.push(isGone ? 'LinePicker' : 'Timetable', { stopId, stopName, directions, clipId: clip.id });
    const place = dotted(clip.name !== stopName && stopName, !line?.shortName && line?.longName, bus?.pole);
    const head = (
        <Row apart wraps>
            <Label size="title" bold>
                {clip.name}
            </Label>
            <Label size="small" tone="muted">
                {place}
            </Label>
        </Row>
    );
    if (!bus) {
        const state = isGone ? 'gone' : (coming?.state ?? (error && 'unknown'));
        const message = state && t(`timetable.${state}`);
        const remedy = isGone && t('timetable.chooseAgain');
        const label = spoken(clip.name, place, clip.headsign, message ?? t('common.loading'), remedy);
        return (
            <Card label={label} onPress={open}>
                {head}
                <Label bold>{clip.headsign}</Label>
                {message ? <Label tone={isGone ? 'late' : 'muted'}>{message}</Label> : <SkeletonLine width="60%" />}
                {remedy && (
                    <Label bold tone="primary">
                        {remedy}
                    </Label>
                )}
            </Card>
        );
    }

    const isRunning = coming.state === 'running';
    const footnote = isRunning ? afterThat(coming.buses) : t(`timetable.${coming.state}`);
    const where = whereStatus(bus);
    const time = clockTime(bus.scheduledTime);
    const statuses = [
        ...busStatuses(bus, { showsWhere: false }),
        ...(isRunning ? [] : [{ label: t('clips.firstOn', { day: coming.laterDay }) }])
    ];
    const warning = hasGoneLines && t('timetable.partlyGone');
    const words = spoken(clip.name, place, signOf(bus, line), where.label, time, spokenStatuses(statuses));
    const labelAt = nowMs => spoken(words, isRunning && countdownLabel(bus, nowMs), footnote, warning);
    return (
        <Ticking as={Card} labelAt={labelAt} onPress={open}>
            {head}
            <Row apart wraps>
                <BusTitle line={line} headsign={bus.headsign} />
                <Pill {...where} />
            </Row>
            <Row apart wraps>
                <Label size="figure" bold>
                    {time}
                </Label>
                <Pills statuses={statuses}>{isRunning && <CountdownPill bus={bus} />}</Pills>
            </Row>
            <Label size="small" tone="muted">
                {footnote}
            </Label>
            {warning && (
                <Label size="small" tone="late">
                    {warning}
                </Label>
            )}
        </Ticking>
    );
}
