import { groupBy, sortBy } from '../../functions/common/Lists.js';
import { t } from '../text/Text.js';

// Results are shown in sections of `{title, note, stops, places, hasMore}`. A section need not have a title, and
// holds either Stops or Places.

const STOPS_AMONG_PLACES = 3;

/** The sections of a stop search's answer, in the order of their best Stops. */
export function stopSections({ stops, landmark }) {
    const sections = {
        name: named => ({ stops: named }),
        similar: similar => ({ title: t('search.similar'), stops: similar }),
        landmark: around => ({
            title: t('search.nearLandmark', landmark),
            note: t('search.fromLandmark', landmark),
            stops: sortBy(around, stop => stop.landmarkMeters)
        })
    };
    const byKind = groupBy(stops, stop => (stop.landmarkMeters === null ? stop.match : 'landmark'));
    return [...byKind].map(([kind, members]) => sections[kind](members));
}

/** The section of the matches among the Stops on the phone, if there are any. */
export const phoneSections = stops => (stops.length > 0 ? [{ title: t('search.savedStops'), stops }] : []);

/** Stops and Places in one list. A few Stops lead, unless a Place has the whole name and none of them does. */
export function mixedSections(stopsAnswer, places) {
    if (places.length === 0) {
        return stopSections(stopsAnswer);
    }
    const named = stopsAnswer.stops.filter(stop => stop.match === 'name');
    const ofPlaces = { title: t('place.places'), places };
    if (named.length === 0) {
        return [ofPlaces, ...stopSections(stopsAnswer)];
    }
    const ofStops = {
        title: t('place.kinds.stop'),
        stops: named.slice(0, STOPS_AMONG_PLACES),
        hasMore: named.length > STOPS_AMONG_PLACES
    };
    const [best, ...others] = places;
    return best.isExact && !named[0].isExact
        ? [{ places: [best] }, ofStops, ...(others.length > 0 ? [{ ...ofPlaces, places: others }] : [])]
        : [ofStops, ofPlaces];
}
