import { useState } from 'react';

import { isLive } from '../../functions/common/Buses.js';
import { calendarDayAt, noonOf } from '../../functions/common/Time.js';
import { useToday } from '../../includes/hooks/useClock.js';
import { useServices } from '../../includes/Services.js';
import { busStatuses, whereStatus } from '../../includes/text/BusStatus.js';
import { clockTime, dayLabel, spoken } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { Button } from '../ui/Buttons.js';
import { Column, Row } from '../ui/Layout.js';
import Loaded from '../ui/Loaded.js';
import { useLock } from '../ui/Lock.js';
import Pill, { Pills } from '../ui/Pill.js';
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
    const where = next && isLive(next) && whereStatus(next);
    const dayName = t('timetable.dayOf', { date: dayLabel(day) });
    return (
        <Column fills>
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
                {where && (
                    <Pill
                        {...where}
                        label={t('timetable.liveBus', { time: clockTime(next.scheduledTime), status: where.label })}
                    />
                )}
                {next && (
                    <Pills statuses={busStatuses(next, { showsWhere: false }).filter(({ tone }) => tone === 'late')} />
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
