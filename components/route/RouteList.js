import { ROUTE_ORDERS } from '../../functions/common/RouteChoices.js';
import { busLegsOf, firstToLeave, lastToLeave, mayLackBuses } from '../../includes/route/Routes.js';
import { askedDayOf } from '../../includes/route/SearchWords.js';
import { wholeWalk } from '../../includes/route/WholeWalk.js';
import { distanceLabel } from '../../includes/search/StopWords.js';
import { t } from '../../includes/text/Text.js';
import Banner from '../ui/Banner.js';
import HolidayNotice from '../ui/HolidayNotice.js';
import { Chips } from '../ui/Choices.js';
import ListNotices from './ListNotices.js';
import LiveNotice from './LiveNotice.js';
import NoRoutes from './NoRoutes.js';
import RouteCard from './RouteCard.js';

const TITLED_ROUTE = { first: firstToLeave, last: lastToLeave };

/** `routes` are the answer's, in the rider's `order`. */
export default function RouteList({ request, answer, fetchedAt, routes, order, openId, onOrder, onOpen, onSearch }) {
    const { lines, alerts, reason } = answer;
    const { mode } = request;
    const titled = TITLED_ROUTE[mode]?.(routes);
    const walk = wholeWalk(request, answer);
    return (
        <>
            {routes.length > 1 && (
                <Chips
                    options={ROUTE_ORDERS.map(value => ({ value, label: t(`route.orders.${value}`) }))}
                    value={order}
                    onChange={onOrder}
                />
            )}
            <LiveNotice answer={answer} fetchedAt={fetchedAt} />
            <ListNotices request={request} answer={answer} onSearch={onSearch} />
            {mayLackBuses(request, answer) && <Banner text={t('timetable.partlyUnpublished')} />}
            {walk && (
                <Banner icon="walk" text={t('route.wholeWalk', { ...walk, distance: distanceLabel(walk.meters) })} />
            )}
            <HolidayNotice of={[answer, ...routes.flatMap(busLegsOf)]} />
            {reason && <NoRoutes request={request} reason={reason} onSearch={onSearch} />}
            {routes.map(route => (
                <RouteCard
                    key={route.id}
                    route={route}
                    lines={lines}
                    alerts={alerts}
                    askedDay={askedDayOf(request)}
                    title={route === titled && t(`route.modes.${mode}`)}
                    // The last bus has that title, and 早 would only confuse.
                    merits={route.merits.filter(merit => mode !== 'last' || merit !== 'earliest')}
                    isSelected={route.id === openId}
                    onPress={() => onOpen(route)}
                />
            ))}
        </>
    );
}
