import { unique } from '../../common/Lists.js';
import { openArchive } from './Archive.js';
import { publishedDays } from './Calendars.js';
import { FeedError } from './FeedError.js';
import { packIds } from './LiveIds.js';
import { describeOmission } from './Report.js';
import { packSchedule } from './Schedule.js';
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

async function packFares(archive, tables, patterns) {
    const { rules, flatFares, zoneOf } = await readFares(archive, tables);
    return {
        rules,
        flatFares,
        patternRoute: Int32Array.from(patterns, pattern => pattern.route.index),
        patternAgency: Int32Array.from(patterns, pattern => pattern.route.agency.index),
        callZone: Int32Array.from(patterns.flatMap(pattern => pattern.calls.map(call => zoneOf(call.pole))))
    };
}

async function packShapes(archive, patterns) {
    const shapeIds = unique(patterns.map(pattern => pattern.shapeId));
    const indexOf = new Map(shapeIds.map((id, index) => [id, index]));
    return {
        paths: await readShapes(archive, shapeIds),
        patternPath: Int32Array.from(patterns, pattern => indexOf.get(pattern.shapeId))
    };
}

/**
 * Reads a GTFS zip into the parts of one edition, with the days it covers and a report of what was left out.
 * Throws a FeedError if the feed is unusable.
 */
export async function compileFeed(zipBytes, feed, limits) {
    const archive = await openArchive(zipBytes, { encoding: feed.encoding, limits });
    const agencies = await readAgencies(archive, feed);
    const info = await readFeedInfo(archive);
    const poles = await readPoles(archive);
    const routes = await readRoutes(archive, agencies);
    const trips = await readTrips(archive, { routes, services: await readServices(archive) });
    const bookings = await readBookings(archive);
    const variants = groupIntoVariants(trips, await readStopTimes(archive, { trips, poles, bookings }));
    const patterns = variants.flatMap(splitIntoPatterns);
    const transfers = await readTransfers(archive, { poles, routes, trips });
    const schedule = packSchedule({ agencies, variants, patterns, transfers });
    const days = publishedDays(info, schedule.services);
    if (days.lastDay < days.firstDay) {
        const causes = archive.report.list().map(describeOmission).join('; ');
        throw new FeedError(`no bus trip with fixed times runs on any day${causes && `. ${causes}`}`);
    }
    const parts = {
        schedule,
        fares: await packFares(archive, { agencies, routes, poles }, patterns),
        shapes: await packShapes(archive, patterns),
        ids: packIds(agencies, patterns)
    };
    return { ...days, publisher: info.publisher, parts, omissions: archive.report.list() };
}
