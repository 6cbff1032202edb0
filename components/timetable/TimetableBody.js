import { useState } from 'react';

import { uniqueBy } from '../../functions/common/Lists.js';
import { calendarDayAt, noonOf } from '../../functions/common/Time.js';
import { useToday } from '../../includes/hooks/useTicking.js';
import { busStatuses } from '../../includes/live/BusStatus.js';
import { useStopAlerts } from '../../includes/live/useLiveBuses.js';
import { useServices } from '../../includes/Services.js';
import { clockTime, dayLabel, spoken } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { useTimetableDay } from '../../includes/timetable/useTimetableDay.js';
import Alerts from '../live/Alerts.js';
import Banner from '../ui/Banner.js';
import { Button } from '../ui/Buttons.js';
import HolidayNotice from '../ui/HolidayNotice.js';
import { Column, Row } from '../ui/Layout.js';
import Loaded from '../ui/Loaded.js';
import { useLock } from '../ui/Lock.js';
import Pill from '../ui/Pill.js';
import { AllGoneNotice } from './DayNotice.js';
import DayTabs from './DayTabs.js';
import TimeGrid from './TimeGrid.js';

function NextBusNews({ bus }) {
    const statuses = busStatuses(bus, { isQuiet: true });
    // The bus's own cell says where it is, so a warning comes first here.
    const news = statuses.find(({ tone }) => tone === 'late') ?? statuses[0];
    const label = news && t('timetable.liveBus', { time: clockTime(bus.scheduledTime), status: news.label });
    return news && <Pill {...news} label={label} />;
}

function Warnings({ timetable, table }) {
    const { result, shown, isToday, next } = table;
    const hasAllGone = isToday && !next;
    return (
        <>
            <HolidayNotice of={[result.answer]} />
            {shown.length > 0 && hasAllGone && <AllGoneNotice timetable={timetable} table={table} />}
            {shown.length > 0 && !hasAllGone && !result.answer.published && (
                <Banner tone="late" text={t('timetable.partlyUnpublished')} />
            )}
        </>
    );
}

export default function TimetableBody({ timetable, weeks, day, onChangeDay }) {
    const { DatePicker } = useServices();
    const { gate } = useLock();
    const today = useToday();
    const [isPicking, setPicking] = useState(false);
    const table = useTimetableDay(timetable, weeks, day);
    const { result, next } = table;
    const lines = uniqueBy(
        weeks.flatMap(week => [...week.lines, week.line]),
        line => line.id
    );
    const alerts = useStopAlerts(
        timetable.stopId,
        lines.map(line => line.id),
        weeks.some(week => week.hasAlerts)
    );
    const dayName = t('timetable.dayOf', { date: dayLabel(day) });
    return (
        <Column fills gap="xs">
            <DayTabs day={day} onChange={onChangeDay} />
            <Row wraps apart isRigid>
                <Button
                    kind="quiet"
                    icon="calendar-outline"
                    label={dayName}
                    spokenLabel={spoken(dayName, t('time.pickDate'))}
                    onPress={gate('hours', () => setPicking(true))}
                />
                {result.answer?.special && <Pill tone="late" label={t('timetable.special')} />}
                {next && <NextBusNews bus={next} />}
            </Row>
            <Alerts alerts={alerts} lines={lines} isCompact />
            <Loaded result={result}>
                {() => (
                    <>
                        <Warnings timetable={timetable} table={table} />
                        <TimeGrid
                            key={JSON.stringify([day, timetable.directions])}
                            timetable={timetable}
                            table={table}
                            alerts={alerts}
                        />
                    </>
                )}
            </Loaded>
            {isPicking && (
                <DatePicker
                    mode="date"
                    valueMs={noonOf(day)}
                    firstDay={today}
                    onPick={ms => onChangeDay(calendarDayAt(ms))}
                    onClose={() => setPicking(false)}
                />
            )}
        </Column>
    );
}
