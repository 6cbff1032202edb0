import { readLink } from '../../gtfs/Values.js';

function inJapanese(text) {
    const translations = text?.translation ?? [];
    const chosen = translations.find(each => /^ja(-jp)?$/i.test(each.language ?? 'ja')) ?? translations[0];
    return (chosen?.text ?? '')
        .slice(0, 4000)
        .replace(/\[\[([^[\]>]*)>[^[\]]*\]\]/g, '$1')
        .trim();
}

const isActive = ({ activePeriod = [{}] }, nowMs) =>
    activePeriod.some(({ start, end }) => !(start * 1000 > nowMs) && !(end && end * 1000 < nowMs));

/** Whether a call fits everything that an alert's selector names. */
function concerns(network, { edition, ids }, call, { agencyId, routeId, stopId, trip }) {
    const pattern = network.callPattern[call];
    const ownRouteId = ids.routeIds[pattern - edition.patternStart];
    const wantedRouteId = routeId ?? trip?.routeId;
    const operatorId = network.operators[network.lineOfCall(call).operator].id;
    const [firstTrip, endTrip] = [pattern, pattern + 1].map(at => network.patternTripStarts[at] - edition.tripStart);
    return (
        (!agencyId ||
            ids.operatorIds.length === 1 ||
            ids.operatorIds.some(([id, ours]) => id === agencyId && ours === operatorId)) &&
        // One producer's alerts leave out the revision date that ends its route_ids.
        (!wantedRouteId || [ownRouteId, ownRouteId.replace(/_\d{8}$/, '')].includes(wantedRouteId)) &&
        (!stopId || [ids.stopIds, ids.stationIds].some(list => list[call - edition.callStart] === stopId)) &&
        (!trip?.tripId || ids.tripIds.slice(firstTrip, endTrip).includes(trip.tripId))
    );
}

/** One feed's alerts that are in force and concern any of the calls. */
export function alertsAt(network, { sources, alerts }, calls, nowMs) {
    const applies = selector =>
        sources.some(source =>
            calls.some(
                call =>
                    network.editionOfPattern(network.callPattern[call]) === source.edition &&
                    concerns(network, source, call, selector)
            )
        );
    return alerts
        .filter(alert => isActive(alert, nowMs) && (alert.informedEntity ?? [{}]).some(applies))
        .map(alert => ({
            id: alert.id,
            title: inJapanese(alert.headerText),
            text: inJapanese(alert.descriptionText),
            url: readLink(inJapanese(alert.url))
        }))
        .filter(alert => alert.title || alert.text);
}
