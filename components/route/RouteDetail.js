import { calendarDayAt } from '../../functions/common/Time.js';
import { shortcutOf } from '../../includes/route/CardFacts.js';
import { isOnFoot } from '../../includes/route/Routes.js';
import { effortOf, lengthOf, routeFare } from '../../includes/route/RouteWords.js';
import { useLiveRoute } from '../../includes/route/useLiveRoute.js';
import { clockTime, dayLabel, dotted } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import FollowRouteButton from '../journey/FollowRouteButton.js';
import HolidayNotice from '../ui/HolidayNotice.js';
import Banner from '../ui/Banner.js';
import { Scroller } from '../ui/Content.js';
import Label from '../ui/Label.js';
import { Column, Row } from '../ui/Layout.js';
import TimeSpan from '../ui/TimeSpan.js';
import RouteActions from './RouteActions.js';
import Timeline from './Timeline.js';

const isRetimed = bus => bus.arriveAt !== bus.scheduledArriveAt;

/** Its props are those of `useOpenRoute`. */
export default function RouteDetail({ route, request, lines, alerts, fetchedAt, isInDoubt, isRecent, onSeeList }) {
    const live = useLiveRoute(route);
    const { legs, buses } = live;
    const day = calendarDayAt(Date.parse(route.departAt));
    const holdsOldDelay = buses.some(bus => isRetimed(bus) && !bus.realtimeTime && !(bus.hasForecast && isRecent));
    return (
        <Scroller>
            <Column>
                <Row apart wraps>
                    <TimeSpan span={route} />
                    {!isOnFoot(route) && (
                        <Label size="title" bold>
                            {routeFare(route)}
                        </Label>
                    )}
                </Row>
                <Label size="small" tone="muted">
                    {dotted(dayLabel(day), lengthOf(route), effortOf(route))}
                </Label>
            </Column>
            {isInDoubt && (
                <Banner
                    tone="late"
                    text={t('route.changed')}
                    action={{ label: t('route.seeLatest'), onPress: onSeeList }}
                />
            )}
            {holdsOldDelay && <Banner text={t('route.liveAsOf', { time: clockTime(fetchedAt) })} />}
            <HolidayNotice of={buses} />
            <FollowRouteButton route={route} lines={lines} />
            <Timeline route={live} lines={lines} day={day} alerts={alerts} fetchedAt={fetchedAt} />
            {route.shortcut && <Banner icon="walk" text={shortcutOf(route)} />}
            <RouteActions route={route} buses={buses} lines={lines} request={request} />
            {buses.length > 0 && (
                <Label size="tiny" tone="muted">
                    {t('route.fareNote')}
                </Label>
            )}
            {legs.some(leg => leg.followsStreets) && (
                <Label size="tiny" tone="muted">
                    {t('map.streetCredit')}
                </Label>
            )}
        </Scroller>
    );
}
