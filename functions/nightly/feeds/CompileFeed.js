import { sumOf, unique } from '../../common/Lists.js';
import { groupStops } from '../poles/GroupStops.js';
import { openArchive } from './Archive.js';
import { compileServices, publishedDays } from './Calendars.js';
import { FeedError } from './FeedError.js';
import { checkLimit, FEED_LIMITS } from './FeedLimits.js';
import { packIds } from './LiveIds.js';
import { packFares } from './PackFares.js';
import { describeOmission } from './Report.js';
import { packSchedule } from './Schedule.js';
import { checkBusyStops, checkCrowding } from './StopLimits.js';
import { readAgencies, readFeedInfo } from './tables/Agencies.js';
import { readBookings } from './tables/Bookings.js';
import { readFares } from './tables/Fares.js';
import { readPoles } from './tables/Poles.js';
import { readRoutes } from './tables/Routes.js';
import { readServices } from './tables/Services.js';
import { readShapes } from './tables/Shapes.js';
import { readStopTimes } from './tables/StopTimes.js';
import { readTransfers } from './tables/Transfers.js';
import { readTrips } from './tables/Trips.js';
import { groupIntoVariants, splitIntoPatterns } from './Variants.js';

async function packShapes(archive, patterns) {
    const shapeIds = unique(patterns.map(pattern => pattern.shapeId));
    const indexOf = new Map(shapeIds.map((id, index) => [id, index]));
    return {
        paths: await readShapes(archive, shapeIds),
        patternPath: Int32Array.from(patterns, pattern => indexOf.get(pattern.shapeId))
    };
}

/** The feed's variants, their patterns and the services that they run under, all within the limits. */
async function readPatterns(archive, { trips, poles }) {
    const { limits } = archive;
    const callsOf = await readStopTimes(archive, { trips, poles, bookings: await readBookings(archive) });
    const variants = groupIntoVariants(trips, callsOf, limits);
    const patterns = variants.flatMap(splitIntoPatterns);
    checkLimit(limits, 'patterns', patterns.length);
    checkLimit(
        limits,
        'calls',
        sumOf(patterns, pattern => pattern.calls.length)
    );

    const stops = groupStops(unique(variants.flatMap(variant => variant.calls.map(call => call.pole))));
    checkCrowding(stops, limits);
    const { services, serviceOf } = compileServices(
        patterns.flatMap(pattern => pattern.buses),
        limits
    );
    checkBusyStops({ stops, patterns, serviceOf: bus => services[serviceOf.get(bus)] }, limits);
    return { variants, patterns, services, serviceOf };
}

/**
 * Reads a GTFS zip into the parts of one edition, with the days it covers and a report of what was left out.
 * Throws a FeedError if the feed is unusable or over a limit.
 */
export async function compileFeed(zipBytes, feed, limits = FEED_LIMITS) {
    const archive = await openArchive(zipBytes, { encoding: feed.encoding, limits });
    const agencies = await readAgencies(archive, feed);
    const info = await readFeedInfo(archive);
    const poles = await readPoles(archive);
    const routes = await readRoutes(archive, agencies);
    const trips = await readTrips(archive, { routes, services: await readServices(archive) });
    const { patterns, ...timetable } = await readPatterns(archive, { trips, poles });
    const days = publishedDays(info, timetable.services);
    if (days.lastDay < days.firstDay) {
        const causes = archive.report.list().map(describeOmission).join('; ');
        throw new FeedError(`no bus trip with fixed times runs on any day${causes && `. ${causes}`}`);
    }
    const transfers = await readTransfers(archive, { poles, routes, trips });
    const parts = {
        schedule: packSchedule({ ...timetable, patterns, agencies, transfers }, limits),
        fares: packFares(await readFares(archive, { agencies, routes, poles }), { poles, patterns }),
        shapes: await packShapes(archive, patterns),
        ids: packIds(agencies, patterns)
    };
    return { ...days, publisher: info.publisher, parts, omissions: archive.report.list() };
}
