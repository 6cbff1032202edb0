import { MEGABYTE } from '../../download/Sizes.js';
import { FeedError } from './FeedError.js';

// Each limit is several times what the largest real feed needs. Toei has 53,514 trips and a million stop times.

/** The files that we read, and the most lines that each may have. */
const FILE_LINES = {
    'agency.txt': 500,
    'booking_rules.txt': 10_000,
    'calendar.txt': 5000,
    'calendar_dates.txt': 1_000_000,
    'fare_attributes.txt': 1_000_000,
    'fare_rules.txt': 5_000_000,
    'feed_info.txt': 500,
    'frequencies.txt': 50_000,
    'routes.txt': 20_000,
    'shapes.txt': 5_000_000,
    'stop_times.txt': 5_000_000,
    'stops.txt': 50_000,
    'transfers.txt': 500_000,
    'translations.txt': 2_000_000,
    'trips.txt': 250_000
};

/** What else is counted: the most that a feed may have, and the words for it in a refusal. */
const COUNTS = {
    files: [1000, 'files in the zip'],
    trips: [250_000, 'trips, counting each bus of frequencies.txt'],
    stopTimes: [5_000_000, 'stop times, counting each bus of frequencies.txt'],
    callsOfTrip: [1000, 'stop times in one trip'],
    patterns: [50_000, 'patterns'],
    calls: [500_000, 'calls in all patterns'],
    throughTrips: [500_000, 'pairs of trips that follow each other in a block'],
    signs: [50_000, 'different signs'],
    services: [50_000, 'services'],
    serviceDates: [3_000_000, 'exceptions and holidays in all services'],
    pointsOfShape: [100_000, 'points in one shape'],
    faresOfRide: [2000, 'fares with contains_id for one route, origin and destination'],
    polesOfStop: [500, 'poles of one stop'],
    polesInSquare: [500, 'poles in one square kilometre'],
    walks: [5_000_000, 'walks between poles'],
    callsAtStop: [5000, 'calls of patterns at one stop'],
    busesAtStop: [10_000, 'buses a day at one stop']
};

export const FEED_LIMITS = {
    unpackedBytes: 1024 * MEGABYTE,
    /** The characters in one value that we read. */
    valueLength: 2000,
    fileLines: FILE_LINES,
    ...Object.fromEntries(Object.entries(COUNTS).map(([name, [most]]) => [name, most]))
};

export const overLimit = (most, words, where) =>
    new FeedError(`over the limit of ${most.toLocaleString('en')} ${words}`, where);

/** Refuses the feed if a count is over the limit of that name. `where` is `{file, line}`, if there is such a place. */
export function checkLimit(limits, name, count, where) {
    if (count > limits[name]) {
        throw overLimit(limits[name], COUNTS[name][1], where);
    }
}
