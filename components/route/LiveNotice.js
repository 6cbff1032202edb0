import { useNavigation } from '@react-navigation/native';

import { isStillToCome } from '../../functions/common/Buses.js';
import { useTicking } from '../../includes/hooks/useTicking.js';
import { isFeedUnread } from '../../includes/live/BusStatus.js';
import { busLegsOf } from '../../includes/route/Routes.js';
import { clockTime } from '../../includes/text/Format.js';
import { boundFor, lineWithId } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import Banner from '../ui/Banner.js';

function OverdueBus({ from, to, scheduledTime, headsign }) {
    const navigation = useNavigation();
    const openBoard = () => navigation.push('StopApproach', { stopId: from.id, stopName: from.name, to });
    return (
        <Banner
            tone="late"
            icon="bus-clock"
            text={t('route.overdue', { stop: from.name, time: clockTime(scheduledTime), sign: boundFor(headsign) })}
            action={{ label: t('route.seeApproach'), onPress: openBoard }}
        />
    );
}

/** Says so when a list rests on the timetable only because live data has stopped. */
export default function LiveNotice({ answer: { routes, lines, overdueBus }, fetchedAt }) {
    const mayStillCome = useTicking(nowMs => overdueBus !== null && isStillToCome(overdueBus, nowMs));
    const isUnread = leg => isFeedUnread(leg, lineWithId(lines, leg.lineId), fetchedAt);
    if (mayStillCome) {
        return <OverdueBus {...overdueBus} />;
    }
    return routes.flatMap(busLegsOf).some(isUnread) && <Banner text={t('route.feedUnread')} />;
}
