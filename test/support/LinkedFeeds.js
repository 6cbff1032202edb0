import { zipFeed } from '../../dev/GtfsZip.js';
import { timetableSpan } from '../../functions/common/Days.js';
import { dayOfDate, isoOfMinute } from '../../functions/common/Time.js';
import { DEPARTURE } from '../../functions/network/CallFlags.js';
import { Network } from '../../functions/network/Network.js';
import { compileFeed } from '../../functions/nightly/feeds/CompileFeed.js';
import { linkNetwork } from '../../functions/nightly/link/LinkNetwork.js';
import { departuresWithin } from '../../functions/serving/timetable/Departures.js';
import { createStreets } from '../../functions/streets/Streets.js';

/** The Network of some editions, each `{feed, firstDay, lastDay, parts}`, without storage or HTTP. */
export async function linkEditions(compiled) {
    const editions = compiled.map(each => ({ ...each, key: each.feed.id, schedule: each.parts.schedule }));
    const streets = createStreets([]);
    const loadPart = async ({ key }, part) => editions.find(edition => edition.key === key).parts[part];
    return new Network(await linkNetwork(editions, { streets }), { loadPart, streets });
}

/** The Network of some feeds, each given as GTFS tables. */
export async function linkFeeds(feeds) {
    const compile = async (tables, number) => {
        const feed = { id: `feed${number}`, name: `feed${number}` };
        return { ...(await compileFeed(zipFeed(tables), feed)), feed };
    };
    return linkEditions(await Promise.all(feeds.map(compile)));
}

export const callsAt = (network, name) =>
    [...network.callPole.keys()].filter(
        call => network.callFlags[call] & DEPARTURE && network.stopName(network.stopOfCall(call)) === name
    );

export const departuresAt = (network, name, date) =>
    departuresWithin(network, callsAt(network, name), timetableSpan(dayOfDate(date)));

/** A Stop's departures on a date, such as `8:00 9:30`. */
export const timesAt = (network, name, date) =>
    departuresAt(network, name, date)
        .map(({ minute }) => isoOfMinute(minute).slice(11, 16).replace(/^0/, ''))
        .join(' ');
