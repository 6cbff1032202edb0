import { DAY_TYPES, dayTypeOf, nextDayOfType } from '../../functions/common/Days.js';
import { useIsLargeText } from '../../includes/hooks/useTextScale.js';
import { useToday } from '../../includes/hooks/useTicking.js';
import { dayLabel, shortDate } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { Segments } from '../ui/Choices.js';

const TONES = { weekday: 'text', saturday: 'primary', holiday: 'alarm' };

/** 平日・土曜・休日. Each tab stands for the next date of its type, and the chosen one for `day`. */
export default function DayTabs({ day, onChange }) {
    const today = useToday();
    const dateOf = useIsLargeText() ? shortDate : dayLabel;
    const options = DAY_TYPES.map(value => ({
        value,
        label: t(`timetable.dayTypes.${value}`),
        detail: dateOf(value === dayTypeOf(day) ? day : nextDayOfType(value, today)),
        tone: TONES[value]
    }));
    return (
        <Segments
            options={options}
            value={dayTypeOf(day)}
            onChange={dayType => onChange(nextDayOfType(dayType, today))}
        />
    );
}
