import { useState } from 'react';

import { lineContent } from '../../includes/map/MapContent.js';
import { clockTime, dotted } from '../../includes/text/Format.js';
import { lineName, lineTag } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import { useLineStops } from '../../includes/timetable/useLineStops.js';
import MapFrame from '../map/MapFrame.js';
import { RowsCard } from '../ui/Card.js';
import { Chips, Segments } from '../ui/Choices.js';
import { Fixed } from '../ui/Content.js';
import { Sheet } from '../ui/Dialogs.js';
import { Column } from '../ui/Layout.js';
import ListRow from '../ui/ListRow.js';
import Loaded from '../ui/Loaded.js';
import Page from '../ui/Page.js';
import LineStopList from './LineStopList.js';

function CoursePicker({ answer: { line, courses, tripId }, onChoose }) {
    const [isOpen, setOpen] = useState(false);
    const rowOf = course => ({
        title: t('map.course', course),
        detail: dotted(lineName(line), t('bus.stopCount', { stops: course.stopCount }))
    });
    function choose(course) {
        setOpen(false);
        onChoose(course.tripId);
    }
    return (
        <>
            <RowsCard>
                <ListRow
                    {...rowOf(courses.find(course => course.tripId === tripId))}
                    onPress={courses.length > 1 ? () => setOpen(true) : undefined}
                />
            </RowsCard>
            {isOpen && (
                <Sheet title={t('map.chooseCourse')} onClose={() => setOpen(false)}>
                    <Column>
                        {courses.map(course => (
                            <ListRow
                                key={course.tripId}
                                icon={course.tripId === tripId ? 'radiobox-marked' : 'radiobox-blank'}
                                {...rowOf(course)}
                                onPress={() => choose(course)}
                            />
                        ))}
                    </Column>
                </Sheet>
            )}
        </>
    );
}

function mapContent(answer) {
    const stops = answer.stops.map(stop =>
        stop.time ? { ...stop, name: `${clockTime(stop.time)} ${stop.name}` } : stop
    );
    return lineContent({ ...answer, stops }, answer.buses, stop => stop === stops[answer.hereIndex]);
}

/** The Stops of some `lines`, from a Stop in their chosen `directions`. A `tripId` or a `time` of leaving names one bus. */
export default function LineStopsScreen({ route: { params } }) {
    const { lines, stopId, directions } = params;
    const [course, setCourse] = useState({ lineId: lines[0].id, tripId: params.tripId, time: params.time });
    const { lineId } = course;
    const [view, setView] = useState('list');
    const result = useLineStops({ ...course, stopId, direction: directions?.[lineId][0] });
    const { answer } = result;
    return (
        <Page title={t('map.lineStops')} fetchedAt={result.fetchedAt}>
            <Fixed>
                {lines.length > 1 && (
                    <Chips
                        options={lines.map(line => ({ value: line.id, label: lineTag(line) }))}
                        value={lineId}
                        onChange={id => setCourse({ lineId: id })}
                    />
                )}
                <Segments
                    options={[
                        { value: 'list', label: t('map.list') },
                        { value: 'map', label: t('map.title') }
                    ]}
                    value={view}
                    onChange={setView}
                />
                <Loaded result={result}>
                    {() => <CoursePicker answer={answer} onChoose={id => setCourse({ lineId, tripId: id })} />}
                </Loaded>
            </Fixed>
            {answer && view === 'map' && <MapFrame key={answer.tripId} {...mapContent(answer)} />}
            {answer && view === 'list' && (
                <Fixed fills>
                    <LineStopList key={answer.tripId} answer={answer} />
                </Fixed>
            )}
        </Page>
    );
}
