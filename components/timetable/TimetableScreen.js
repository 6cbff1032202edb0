import { unique } from '../../functions/common/Lists.js';
import { dateOfDay, dayOfDate } from '../../functions/common/Time.js';
import { findClip } from '../../includes/clips/Clips.js';
import { useIsLargeText, useTextScale } from '../../includes/hooks/useTextScale.js';
import { useToday } from '../../includes/hooks/useTicking.js';
import { useStored } from '../../includes/Services.js';
import { dotted } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { chosenDirections, headingOf, nextDirection } from '../../includes/timetable/LineChoice.js';
import { useWeeks } from '../../includes/timetable/useWeeks.js';
import ClipButton from '../clips/ClipButton.js';
import Banner from '../ui/Banner.js';
import { Button, IconButton } from '../ui/Buttons.js';
import Label from '../ui/Label.js';
import { Column, Row } from '../ui/Layout.js';
import LineBadge from '../ui/LineBadge.js';
import { useLock } from '../ui/Lock.js';
import Page from '../ui/Page.js';
import StopResult from './StopResult.js';
import TimetableBody from './TimetableBody.js';

/** Buttons that would leave the heading less room than this drop below it. */
const LEAST_HEADING_WIDTH = 140;

function ChosenLines({ lines, directions, onTurn, onChange }) {
    const [line] = lines;
    const flexBasis = LEAST_HEADING_WIDTH * useTextScale();
    const isOne = lines.length === 1;
    const poles = unique(chosenDirections(lines, directions).flatMap(direction => direction.poles));
    const about = isOne
        ? [line.operatorName, !line.shortName && line.longName]
        : [t('timetable.lineCount', { lines: lines.length })];
    return (
        <Row gap="xs" isRigid wraps>
            <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>
                <Row wraps={useIsLargeText()}>
                    {isOne && <LineBadge line={line} />}
                    <Label size={isOne ? 'title' : 'body'} bold>
                        {headingOf(lines, directions)}
                    </Label>
                </Row>
                <Label size="small" tone="muted">
                    {dotted(...about, poles.length === 1 && poles[0])}
                </Label>
            </Column>
            {isOne && line.directions.length > 1 && (
                <IconButton
                    icon="swap-horizontal"
                    label={t('timetable.turn')}
                    onPress={() => onTurn(nextDirection(directions, line))}
                />
            )}
            <Button
                kind="plain"
                label={t('timetable.lines')}
                spokenLabel={t('timetable.chooseLines')}
                onPress={onChange}
            />
        </Row>
    );
}

/** The `directions` chosen at a Stop, on a timetable day's `date` or else today. */
export default function TimetableScreen({ navigation, route }) {
    const { stopId, stopName, directions, date } = route.params;
    const today = useToday();
    const timetable = { stopId, stopName, directions };
    const { weeks, hasGoneLines, ...result } = useWeeks(timetable);
    const { gate } = useLock();
    const clip = findClip(useStored('clips'), timetable);
    const lines = weeks?.map(week => week.line) ?? [];

    const changeLines = clipId => navigation.push('LinePicker', { ...timetable, date, clipId, isChanging: true });
    const showLineStops = () => navigation.push('LineStops', { lines, stopId, directions });
    const actions = [
        {
            icon: 'format-list-bulleted',
            label: t('route.lineStops'),
            disabled: lines.length === 0,
            onPress: gate('lineStops', showLineStops)
        },
        {
            icon: 'map-outline',
            label: t('approach.seeMap'),
            onPress: () => navigation.push('StopMap', { stopId, stopName })
        }
    ];
    const body = () => (
        <>
            <ChosenLines
                lines={lines}
                directions={directions}
                onTurn={turned => navigation.setParams({ directions: turned })}
                onChange={changeLines}
            />
            <TimetableBody
                timetable={timetable}
                weeks={weeks}
                day={date ? Math.max(today, dayOfDate(date)) : today}
                onChangeDay={day => navigation.setParams({ date: dateOfDay(day) })}
            />
            <ClipButton target={{ ...timetable, headsign: headingOf(lines, directions) }} />
        </>
    );
    return (
        <Page title={stopName} actions={actions} fetchedAt={result.fetchedAt}>
            <StopResult result={{ ...result, answer: weeks }} stopId={stopId} stopName={stopName}>
                {() => (
                    <>
                        {hasGoneLines && (
                            <Banner
                                tone="late"
                                text={t(lines.length === 0 ? 'timetable.gone' : 'timetable.partlyGone')}
                                action={{ label: t('timetable.chooseAgain'), onPress: () => changeLines(clip?.id) }}
                            />
                        )}
                        {lines.length > 0 && body()}
                    </>
                )}
            </StopResult>
        </Page>
    );
}
