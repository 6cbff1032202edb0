import { useNavigation } from '@react-navigation/native';

import { timetableDayAt } from '../../functions/common/Days.js';
import { useClock } from '../../includes/hooks/useClock.js';
import { useLiveBuses } from '../../includes/hooks/useLiveBuses.js';
import { useWeeks } from '../../includes/hooks/useWeeks.js';
import { useServices } from '../../includes/Services.js';
import { clockTime, dotted, laterDayLabel, lineWithId, spoken } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { comingBuses } from '../../includes/timetable/Weeks.js';
import BusPills from '../ui/BusPills.js';
import Card from '../ui/Card.js';
import { CountdownPill, SpokenBus } from '../ui/Countdown.js';
import Label from '../ui/Label.js';
import { Row } from '../ui/Layout.js';
import { BusTitle } from '../ui/LineBadge.js';
import { Bone } from '../ui/Loaded.js';
import Pill from '../ui/Pill.js';

function afterThat([, second, third, fourth]) {
    const time = (key, bus, isLast) => bus && t(isLast ? 'clips.last' : key, { time: clockTime(bus.scheduledTime) });
    return second
        ? dotted(time('clips.second', second, !third), time('clips.third', third, !fourth))
        : t('timetable.lastBus');
}

function useComing(clip, weeks) {
    const { clock } = useServices();
    const liveBuses = useLiveBuses(clip.stopId, Boolean(weeks?.some(week => week.line.hasRealtime)));
    const coming = weeks && comingBuses(weeks, clip.directions, liveBuses, clock.now());
    // Drawn again when a bus's time passes or the day turns, and not with every minute.
    useClock(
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

    const open = () =>
        navigation.push(isGone ? 'LinePicker' : 'Timetable', { stopId, stopName, directions, clipId: clip.id });
    const head = (
        <Row apart wraps>
            <Label size="title" bold>
                {clip.name}
            </Label>
            <Label size="small" tone="muted">
                {clip.name === stopName ? bus?.pole : dotted(stopName, bus?.pole)}
            </Label>
        </Row>
    );
    if (!bus) {
        const state = isGone ? 'gone' : (coming?.state ?? (error && 'unknown'));
        const message = state && t(`timetable.${state}`);
        return (
            <Card label={spoken(clip.name, stopName, clip.headsign, message ?? t('common.loading'))} onPress={open}>
                {head}
                <Label bold>{clip.headsign}</Label>
                {message ? <Label tone={isGone ? 'late' : 'muted'}>{message}</Label> : <Bone width="60%" />}
                {isGone && (
                    <Label bold tone="primary">
                        {t('timetable.chooseAgain')}
                    </Label>
                )}
            </Card>
        );
    }

    const isRunning = coming.state === 'running';
    const line = lineWithId(
        weeks.map(week => week.line),
        bus.lineId
    );
    const footnote = isRunning ? afterThat(coming.buses) : t(`timetable.${coming.state}`);
    return (
        <SpokenBus
            as={Card}
            lead={spoken(clip.name, clip.name !== stopName && stopName, !isRunning && footnote)}
            bus={bus}
            line={line}
            onPress={open}
        >
            {head}
            <BusTitle line={line} headsign={bus.headsign} />
            <Row apart wraps>
                <Label size="figure" bold>
                    {clockTime(bus.scheduledTime)}
                </Label>
                <BusPills bus={bus} showsWhere={false}>
                    {isRunning ? (
                        <CountdownPill bus={bus} />
                    ) : (
                        <Pill label={t('clips.firstOn', { day: coming.laterDay })} />
                    )}
                </BusPills>
            </Row>
            <Label size="small" tone="muted">
                {footnote}
            </Label>
            {hasGoneLines && (
                <Label size="small" tone="late">
                    {t('timetable.partlyGone')}
                </Label>
            )}
        </SpokenBus>
    );
}
