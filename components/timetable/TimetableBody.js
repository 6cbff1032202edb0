import { useState } from 'react';

import { calendarDayAt, noonOf } from '../../functions/common/Time.js';
import { useToday } from '../../includes/hooks/useTicking.js';
import { useServices } from '../../includes/Services.js';
import { busStatuses } from '../../includes/live/BusStatus.js';
import { clockTime, dayLabel, spoken } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { Button } from '../ui/Buttons.js';
import { Column, Row } from '../ui/Layout.js';
import Loaded from '../ui/Loaded.js';
import { useLock } from '../ui/Lock.js';
import Pill from '../ui/Pill.js';
import DayNotice from './DayNotice.js';
import DayTabs from './DayTabs.js';
import TimeGrid from './TimeGrid.js';
import { useTimetableDay } from './useTimetableDay.js';

export default function TimetableBody({ timetable, weeks }) {
    const { DatePicker } = useServices();
    const { gate } = useLock();
    const today = useToday();
    const [chosenDay, setChosenDay] = useState(today);
    const [isPicking, setPicking] = useState(false);
    const day = Math.max(today, chosenDay);
    const table = useTimetableDay(timetable, weeks, day);
    const { call, next } = table;
    const statuses = next ? busStatuses(next, { isQuiet: true }) : [];
    // The bus's own cell says where it is, so a warning comes first here.
    const news = statuses.find(({ tone }) => tone === 'late') ?? statuses[0];
    const dayName = t('timetable.dayOf', { date: dayLabel(day) });
    return (
        <Column fills gap="xs">
            <DayTabs day={day} onChange={setChosenDay} />
            <Row wraps apart isRigid>
                <Button
                    kind="quiet"
                    icon="calendar-outline"
                    label={dayName}
                    spokenLabel={spoken(dayName, t('time.pickDate'))}
                    onPress={gate('hours', () => setPicking(true))}
                />
                {call.answer?.special && <Pill tone="late" label={t('timetable.special')} />}
                {news && (
                    <Pill
                        {...news}
                        label={t('timetable.liveBus', { time: clockTime(next.scheduledTime), status: news.label })}
                    />
                )}
            </Row>
            <Loaded call={call}>
                {() => (
                    <TimeGrid
                        key={day}
                        timetable={timetable}
                        lines={weeks.map(week => week.line)}
                        table={table}
                        notice={<DayNotice table={table} />}
                    />
                )}
            </Loaded>
            {isPicking && (
                <DatePicker
                    mode="date"
                    valueMs={noonOf(day)}
                    firstDay={today}
                    onPick={ms => setChosenDay(calendarDayAt(ms))}
                    onClose={() => setPicking(false)}
                />
            )}
        </Column>
    );
}
