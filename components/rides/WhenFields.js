import { useState } from 'react';

import { calendarDayAt, noonOf } from '../../functions/common/Time.js';
import { useToday } from '../../includes/hooks/useTicking.js';
import { timeOf } from '../../includes/rides/RideSearch.js';
import { useServices } from '../../includes/Services.js';
import { dayAndTime } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import DayTabs from '../timetable/DayTabs.js';
import { IconButton } from '../ui/Buttons.js';
import { Segments } from '../ui/Choices.js';
import DateField from '../ui/DateField.js';
import { Column, Row } from '../ui/Layout.js';
import { useLock } from '../ui/Lock.js';

function DayField({ day, onChange }) {
    const { DatePicker } = useServices();
    const today = useToday();
    const [isPicking, setPicking] = useState(false);
    return (
        <Row gap="xs">
            <Column fills>
                <DayTabs day={day} onChange={onChange} />
            </Column>
            <IconButton icon="calendar-outline" label={t('time.pickDate')} onPress={() => setPicking(true)} />
            {isPicking && (
                <DatePicker
                    mode="date"
                    valueMs={noonOf(day)}
                    firstDay={today}
                    onPick={ms => onChange(calendarDayAt(ms))}
                    onClose={() => setPicking(false)}
                />
            )}
        </Row>
    );
}

/** The mode, day and time of a stop-to-stop search. It takes what useRideSearch gives. */
export default function WhenFields({ search, setMode, setDay, setTime }) {
    const { isLocked, gate } = useLock();
    const modes = [
        ...['departure', 'arrival'].map(value => ({ value, label: t(`route.modes.${value}`) })),
        { value: 'allDay', label: t('between.allDay'), isLocked }
    ];
    const time = search.minute === null ? null : timeOf(search);
    return (
        <>
            <Segments
                options={modes}
                value={search.mode}
                onChange={value => (value === 'allDay' ? gate('between', setMode) : setMode)(value)}
            />
            {!isLocked && <DayField day={search.day} onChange={setDay} />}
            {search.mode !== 'allDay' && (
                <DateField
                    mode="time"
                    valueMs={time && Date.parse(time)}
                    title={time ? dayAndTime(time) : t('time.now')}
                    onChange={setTime}
                />
            )}
        </>
    );
}
