import { timetableDayAt } from '../../functions/common/Days.js';
import { calendarDayAt, noonOf } from '../../functions/common/Time.js';
import { useTicking } from '../../includes/hooks/useTicking.js';
import { firstToLeave } from '../../includes/route/Routes.js';
import { spanLabel } from '../../includes/route/RouteWords.js';
import { searchTimeAt } from '../../includes/route/Searches.js';
import { askedDayOf } from '../../includes/route/SearchWords.js';
import { clockTime, clockTimeFrom, dayLabel } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import Banner from '../ui/Banner.js';
import { Button } from '../ui/Buttons.js';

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

function DayIsOver({ askedDay, notice, lastRoute }) {
    const day = askedDay === useTicking(calendarDayAt) ? t('route.today') : dayLabel(askedDay);
    // A bus that no feed follows may be late, so only its time is said to have passed.
    const isPast = useTicking(nowMs => nowMs > Date.parse(lastRoute?.departAt));
    const aboutLast =
        lastRoute &&
        t(isPast ? 'route.lastIsPast' : 'route.lastIsEarlier', {
            day,
            time: clockTimeFrom(askedDay, lastRoute.departAt)
        });
    const aboutDay = !(aboutLast && notice === 'last_bus_gone') && t(`route.notices.${notice}`, { day });
    return <Banner tone="late" icon="weather-night" text={[aboutLast, aboutDay].filter(Boolean).join('\n')} />;
}

/** Someone who asks for the first bus after it has left most likely means the next day's. */
function FirstHasLeft({ request, route, onSearch }) {
    const nextDay = askedDayOf(request) + 1;
    return (
        useTicking(nowMs => nowMs > Date.parse(route?.departAt)) && (
            <Button
                kind="outlined"
                label={t('route.nextFirst', { day: dayLabel(nextDay) })}
                onPress={() => onSearch({ time: searchTimeAt(noonOf(nextDay)) })}
            />
        )
    );
}

/** What must be said above a list: that the day's buses are over, that a time cannot be met, or the last way home. */
export default function ListNotices({ request, answer, onSearch }) {
    const { routes, notice, soonestRoute, lastRoute } = answer;
    const askedDay = timetableDayAt(Date.parse(request.time));
    if (request.mode === 'first') {
        return <FirstHasLeft request={request} route={firstToLeave(routes)} onSearch={onSearch} />;
    }
    if (notice === 'too_late') {
        return <TooLate request={request} soonestRoute={soonestRoute} onSearch={onSearch} />;
    }
    if (notice) {
        return <DayIsOver askedDay={askedDay} {...answer} />;
    }
    return (
        lastRoute && (
            <Banner
                tone="primary"
                icon="weather-night"
                text={t('route.lastHome', { span: spanLabel(lastRoute, askedDay) })}
            />
        )
    );
}
