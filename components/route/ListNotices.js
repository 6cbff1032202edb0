import { timetableDayAt } from '../../functions/common/Days.js';
import { calendarDayAt } from '../../functions/common/Time.js';
import { useTicking, useToday } from '../../includes/hooks/useTicking.js';
import { spanLabel } from '../../includes/route/RouteWords.js';
import { clockTime, dayLabel } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import Banner from '../ui/Banner.js';

function TooLate({ request, soonestRoute, onSearch }) {
    const today = useTicking(calendarDayAt);
    const soonest = soonestRoute ? t('route.soonest', { span: spanLabel(soonestRoute, today) }) : '';
    return (
        <Banner
            tone="late"
            icon="clock-alert-outline"
            text={t('route.tooLate', { time: clockTime(request.time) }) + soonest}
            action={{ label: t('route.leaveNow'), onPress: () => onSearch({ mode: 'departure', time: null }) }}
        />
    );
}

/** What must be said above a list: that the day's buses are over, that a time cannot be met, or the last way home. */
export default function ListNotices({ request, answer: { notice, soonestRoute, lastRoute }, onSearch }) {
    const askedMs = Date.parse(request.time);
    const askedDay = timetableDayAt(askedMs);
    const day = askedDay === useToday() ? t('route.today') : dayLabel(askedDay);
    const last = lastRoute && { span: spanLabel(lastRoute, askedDay) };
    if (notice === 'too_late') {
        return <TooLate request={request} soonestRoute={soonestRoute} onSearch={onSearch} />;
    }
    if (notice) {
        const text = t(`route.notices.${notice}`, { day }) + (last ? t('route.lastWas', last) : '');
        return <Banner tone="late" icon="weather-night" text={text} />;
    }
    return (
        last &&
        request.mode !== 'last' && <Banner tone="primary" icon="weather-night" text={t('route.lastHome', last)} />
    );
}
