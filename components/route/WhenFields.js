import { calendarDayAt, isoAt, noonOf } from '../../functions/common/Time.js';
import { useTicking, useToday } from '../../includes/hooks/useTicking.js';
import { isFirstOrLast } from '../../includes/route/Searches.js';
import { dayAskedAt } from '../../includes/route/SearchWords.js';
import { dayAndTime, dayLabel } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { Segments } from '../ui/Choices.js';
import DateField from '../ui/DateField.js';

const MODES = ['departure', 'arrival', 'first', 'last'];

/** The route form's `mode` and `timeMs`, which is null for now. */
export default function WhenFields({ form }) {
    const { mode, timeMs } = form.values;
    const today = useToday();
    const day = useTicking(nowMs => dayAskedAt(mode, timeMs ?? nowMs));
    return (
        <>
            <Segments
                options={MODES.map(value => ({ value, label: t(`route.modes.${value}`) }))}
                value={mode}
                onChange={value => form.set('mode', value)}
            />
            {isFirstOrLast(mode) ? (
                <DateField
                    mode="date"
                    canReset={false}
                    valueMs={noonOf(day)}
                    firstDay={today}
                    title={dayLabel(day)}
                    onChange={ms => form.set('timeMs', noonOf(calendarDayAt(ms)))}
                />
            ) : (
                <DateField
                    mode="datetime"
                    valueMs={timeMs}
                    firstDay={today}
                    title={timeMs ? dayAndTime(isoAt(timeMs)) : t('time.now')}
                    onChange={ms => form.set('timeMs', ms)}
                />
            )}
        </>
    );
}
