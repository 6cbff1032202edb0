import { groupBy, minBy, sortBy, unique } from '../../../common/Lists.js';
import { ALERT_LEVELS, ALERT_SCOPES } from '../../../common/schemas/Buses.js';

/** What is about this bus or this stop comes first whatever its effect, then the gravest, then the narrowest. */
function rank({ scope, level }) {
    const isOwn = scope === 'bus' || scope === 'stop';
    return (isOwn ? 0 : 100) + ALERT_LEVELS.indexOf(level) * 10 + ALERT_SCOPES.indexOf(scope);
}

/** Alerts as answers give them, each once and in order, from `{alert, selector, lineId, time}` for each place it applies. */
export function presentAlerts(matches) {
    const alerts = [...groupBy(matches, match => match.alert.id).values()].map(same => {
        const { alert, selector } = minBy(same, match => ALERT_SCOPES.indexOf(match.selector.scope));
        const usualLevel = selector.scope === 'operator' ? 'info' : 'warning';
        return {
            id: alert.id,
            title: alert.title,
            text: alert.text,
            url: alert.url,
            scope: selector.scope,
            level: same.some(match => match.isLikelyClosure) ? 'severe' : (alert.level ?? usualLevel),
            lineIds: unique(same.map(match => match.lineId)),
            busTimes:
                selector.scope === 'bus'
                    ? unique(same.flatMap(match => match.time ?? []))
                          .sort()
                          .slice(0, 2)
                    : []
        };
    });
    return sortBy(alerts, rank);
}
