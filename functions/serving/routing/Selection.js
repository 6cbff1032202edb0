import { ROUTE } from '../../common/Limits.js';
import { sumOf, unique } from '../../common/Lists.js';

/** An easier or cheaper journey is put before sooner ones only if it is no further behind the best than this. */
const MOST_MINUTES_BEHIND = 2 * 60;

const priceOf = journey => journey.totalFareYen ?? Infinity;
const metersOf = journey => sumOf(journey.walks, walk => walk.meters);
const byEase = (a, b) => a.transfers - b.transfers || a.walkMinutes - b.walkMinutes;
const byPrice = (a, b) => priceOf(a) - priceOf(b) || 0;

const isAsGood = (a, b) =>
    a.departure >= b.departure &&
    a.arrival <= b.arrival &&
    a.transfers <= b.transfers &&
    a.walkMinutes <= b.walkMinutes &&
    priceOf(a) <= priceOf(b);

/** A rider can set out on foot at any time, so walking beats every journey that walks as far. */
const beats = (a, b) => isAsGood(a, b) || (a.rides.length === 0 && metersOf(a) <= metersOf(b));

const lengthOf = journey => journey.arrival - journey.departure;

/** Whether `b` only fills a gap in the timetable by going far round: more buses, and half as much time and money again. */
const isRoundabout = (a, b) =>
    a.rides.length > 0 &&
    a.transfers < b.transfers &&
    lengthOf(b) >= 1.5 * lengthOf(a) &&
    priceOf(b) >= 1.5 * priceOf(a);

/** The journeys that lead by `compare`. When all of several tie, none stands out. */
function leaders(journeys, compare) {
    const [first] = journeys.toSorted(compare);
    const tied = journeys.filter(journey => compare(journey, first) === 0);
    return tied.length === journeys.length && journeys.length > 1 ? [] : tied;
}

/** Picks the results from priced journeys: the best, the easiest, the cheapest, then the next ones, in time order. */
export function selectJourneys(journeys, arriveBy) {
    const byTime = (a, b) => (arriveBy ? b.departure - a.departure : a.arrival - b.arrival);
    const byRank = (a, b) =>
        byTime(a, b) ||
        a.transfers - b.transfers ||
        lengthOf(a) - lengthOf(b) ||
        byEase(a, b) ||
        byPrice(a, b) ||
        a.rides.length - b.rides.length;

    const isSensible = journey =>
        Math.max(...journey.waits) <= ROUTE.maxWaitMinutes && !journeys.some(other => isRoundabout(other, journey));
    const ranked = journeys.toSorted(byRank).filter((journey, at) => at === 0 || isSensible(journey));
    const worthwhile = ranked.filter((journey, at) => !ranked.slice(0, at).some(other => beats(other, journey)));
    const timely = worthwhile.filter(journey => byTime(journey, worthwhile[0]) <= MOST_MINUTES_BEHIND);
    const picks = [worthwhile[0], timely.toSorted(byEase)[0], timely.toSorted(byPrice)[0], ...worthwhile];
    const chosen = unique(picks).filter(Boolean).slice(0, ROUTE.results).sort(byRank);

    const winners = {
        earliest: chosen.filter(journey => byTime(journey, chosen[0]) === 0),
        cheapest: leaders(chosen, byPrice).filter(journey => journey.totalFareYen !== null),
        easiest: leaders(chosen, byEase)
    };
    return chosen.map(journey =>
        Object.assign(journey, { merits: Object.keys(winners).filter(merit => winners[merit].includes(journey)) })
    );
}
