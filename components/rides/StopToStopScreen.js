import { timetableDayAt } from '../../functions/common/Days.js';
import { isSameStop } from '../../functions/common/StopIds.js';
import { dateOfDay, DAY_MS, isoAt } from '../../functions/common/Time.js';
import { useAnswer } from '../../includes/hooks/useAnswer.js';
import { useEndsForm } from '../../includes/hooks/useEndsForm.js';
import { useToday } from '../../includes/hooks/useTicking.js';
import { dayAndTime } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import EndsCard from '../search/EndsCard.js';
import { usePicker } from '../search/usePicker.js';
import DayTabs from '../timetable/DayTabs.js';
import { Segments } from '../ui/Choices.js';
import { Fixed } from '../ui/Content.js';
import DateField from '../ui/DateField.js';
import { Column } from '../ui/Layout.js';
import { CallError } from '../ui/Loaded.js';
import { useLock } from '../ui/Lock.js';
import Page from '../ui/Page.js';
import Rides from './Rides.js';

const isSame = (from, to) => isSameStop(from.id, to.id);

export default function StopToStopScreen() {
    const today = useToday();
    const { isLocked, gate } = useLock();
    const form = useEndsForm({
        isSame,
        sameMessage: 'between.sameStop',
        defaults: { mode: 'departure', timeMs: null, day: today }
    });
    const openPicker = usePicker(form.set);
    const { from, to, timeMs } = form.values;
    const day = Math.max(today, form.values.day);
    const mode = isLocked && form.values.mode === 'allDay' ? 'departure' : form.values.mode;

    const search = from && to && !isSame(from, to) ? { from, to, mode, timeMs } : null;
    const when = mode === 'allDay' ? { date: dateOfDay(day) } : { mode, time: timeMs ? isoAt(timeMs) : undefined };
    const cacheKey = when.date && `between.${from?.id}.${to?.id}.${when.date}`;
    const call = useAnswer(
        'stopToStop',
        { fromStopId: from?.id, toStopId: to?.id, ...when },
        { enabled: Boolean(search), isLive: !when.date || day === today, cacheKey }
    );

    const modes = [
        ...['departure', 'arrival'].map(value => ({ value, label: t(`route.modes.${value}`) })),
        { value: 'allDay', label: t('between.allDay'), isLocked }
    ];
    const setMode = value => form.set('mode', value);
    // A picked 0:30 means tonight's, at the end of today's timetable.
    const setTime = ms => form.set('timeMs', ms && ms + (today - timetableDayAt(ms)) * DAY_MS);
    const fields = (
        <Column gap="m">
            <EndsCard
                form={form}
                titles={{ from: t('between.from'), to: t('between.to') }}
                nameOf={stop => stop.name}
                onPick={(field, title) => openPicker('StopSearch', field, { title })}
            />
            <Segments
                options={modes}
                value={mode}
                onChange={value => (value === 'allDay' ? gate('between', setMode) : setMode)(value)}
            />
            {mode === 'allDay' ? (
                <DayTabs day={day} onChange={value => form.set('day', value)} />
            ) : (
                <DateField
                    mode="time"
                    valueMs={timeMs}
                    title={timeMs ? dayAndTime(isoAt(timeMs)) : t('time.now')}
                    onChange={setTime}
                />
            )}
            <CallError {...call} />
            <Column />
        </Column>
    );
    return (
        <Page title={t('timetable.between')} fetchedAt={call.fetchedAt}>
            <Fixed fills>
                <Rides call={call} search={search} form={fields} />
            </Fixed>
        </Page>
    );
}
