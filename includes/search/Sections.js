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

/** Stops and Places in one list. A few Stops of that name lead, unless only a Place has the whole of it. */
export function mixedSections(stopsAnswer, places) {
    const sections = stopSections(stopsAnswer);
    const named = sections.find(section => !section.title);
    const ofPlaces = some => (some.length > 0 ? [{ title: t('place.places'), places: some }] : []);
    if (!named || places.length === 0) {
        return [...ofPlaces(places), ...sections];
    }
    const ofStops = {
        title: t('place.kinds.stop'),
        stops: named.stops.slice(0, STOPS_AMONG_PLACES),
        hasMore: named.stops.length > STOPS_AMONG_PLACES
    };
    const leading = places[0].isExact && !named.stops[0].isExact ? 1 : 0;
    return [
        { places: places.slice(0, leading) },
        ofStops,
        ...ofPlaces(places.slice(leading)),
        ...sections.filter(section => section !== named)
    ];
}
