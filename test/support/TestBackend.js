import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { startFeedServer } from '../../dev/cli/FeedServer.js';
import { zipFeed } from '../../dev/GtfsZip.js';
import { createBackend } from '../../functions/Backend.js';
import { placeOfStop } from '../../functions/common/Places.js';
import { ApproachAnswer, StopToStopAnswer } from '../../functions/common/schemas/Boards.js';
import { RouteAnswer } from '../../functions/common/schemas/Routes.js';
import { StopSearchAnswer } from '../../functions/common/schemas/Stops.js';
import { StopAnswer, TimetableAnswer } from '../../functions/common/schemas/Timetables.js';
import { LIVE_FEED_LIMITS } from '../../functions/serving/live/LiveFeeds.js';
import { createMemoryDocuments } from './MemoryDocuments.js';

export const TUESDAY = '2026-06-02';

/** The ISO time of `8:00` on the tests' Tuesday, or of `2026-06-03 8:00`. */
export function iso(text) {
    const [time, date = TUESDAY] = text.split(' ').reverse();
    const [hours, minutes, seconds = '00'] = time.split(':');
    return `${date}T${hours.padStart(2, '0')}:${minutes}:${seconds}+09:00`;
}

export const msAt = text => Date.parse(iso(text));
export const hhmm = time => time.slice(11, 16).replace(/^0/, '');

/** A route as one line, such as `A 8:00 R1 8:10 B / walk 5 / C 8:20 R2 8:30 D`. */
export const describeRoute = ({ legs }) =>
    legs
        .map(leg =>
            leg.type === 'walk'
                ? `walk ${(Date.parse(leg.arriveAt) - Date.parse(leg.departAt)) / 60_000}`
                : `${leg.stayAboard ? 'stay ' : ''}${leg.from.label} ${hhmm(leg.departAt)} ${leg.lineName} ${hhmm(leg.arriveAt)} ${leg.to.label}`
        )
        .join(' / ');

/** Here a token is its rider's uid, unless it says that it is forged. */
const verifyToken = async token =>
    token.startsWith('forged')
        ? Promise.reject(
              Object.assign(new Error('Firebase ID token has invalid signature.'), { code: 'auth/argument-error' })
          )
        : { uid: token };

/**
 * The real backend in this process, on loopback, with its documents in memory. Each of `feeds` is GTFS tables, or
 * `{tables, live, ...entry}`, where `live(nowMs)` gives a realtime feed's bytes. It stops when the test `t` ends.
 */
export async function startBackend(
    t,
    feeds,
    { now = '7:00', places = null, limits, documents = createMemoryDocuments(), imports = true, ...parts } = {}
) {
    const clock = { ms: msAt(now), now: () => clock.ms };
    const site = await startFeedServer({ clock });
    const logged = [];
    const levels = new Map();
    const noteAt = level => message => levels.set(message, level) && logged.push(message);
    const entries = feeds.map((feed, number) => {
        const { tables, live, ...entry } = feed.agency ? { tables: feed } : feed;
        return {
            id: `feed${number}`,
            name: `feed${number}`,
            prefecture: '静岡県',
            licence: 'CC0 1.0',
            static: site.publish(() => zipFeed(tables)),
            ...(live && { realtime: { tripUpdates: site.publish(live) } }),
            ...entry
        };
    });
    const backend = createBackend({
        documents,
        verifyToken,
        clock,
        log: { info: noteAt('info'), warn: noteAt('warn'), error: noteAt('error') },
        listFeeds: () => entries,
        readPlaces: async () => places,
        ...parts,
        // Nothing times out just because the machine is busy.
        limits: {
            pointerCheckMs: 0,
            rate: { perRider: Infinity, perAddress: Infinity },
            switchWaitMs: 60_000,
            readWaitMs: 60_000,
            live: { ...LIVE_FEED_LIMITS, waitMs: 20_000, briefWaitMs: 20_000 },
            ...limits
        }
    });
    const server = createServer(backend.api).listen(0, '127.0.0.1');
    await once(server, 'listening');
    t.after(() => {
        site.stop();
        server.close().closeAllConnections();
    });
    await backend.entitlements.recordSubscription({
        subscriptionId: 's',
        uid: 'premium',
        plan: 'yearly',
        expiresAt: '2099-01-01T00:00:00+09:00',
        inTrial: false
    });
    if (imports) {
        await backend.refresh();
    }
    return {
        ...backend,
        ...connect(`http://127.0.0.1:${server.address().port}`),
        clock,
        site,
        entries,
        documents,
        logged,
        loggedAt: level => logged.filter(message => levels.get(message) === level)
    };
}

function connect(url) {
    async function send(path, { query, body, headers, token = 'premium' } = {}) {
        const response = await fetch(`${url}${path}?${new URLSearchParams(query)}`, {
            method: body === undefined ? 'GET' : 'POST',
            headers: {
                'content-type': 'application/json',
                ...(token && { authorization: `Bearer ${token}` }),
                ...headers
            },
            body: typeof body === 'string' ? body : JSON.stringify(body)
        });
        return { status: response.status, headers: response.headers, body: await response.json() };
    }

    /** An answer that must succeed and fit the schema that the app checks it with. */
    async function ask(schema, path, query, options) {
        const { status, body } = await send(path, { query, ...options });
        assert.equal(status, 200, JSON.stringify(body));
        return schema.parse(body);
    }

    const search = async (q, position) => (await ask(StopSearchAnswer, '/stops/search', { q, ...position })).stops;
    const stop = async name => (await search(name)).find(each => each.name === name);
    const detail = async name => ask(StopAnswer, `/stops/${(await stop(name)).id}`);
    const place = async end =>
        typeof end === 'string' ? placeOfStop(await stop(end)) : { kind: 'address', label: 'here', ...end };

    async function timetable(name, when = { date: TUESDAY }) {
        const { stop: found, lines } = await detail(name);
        return ask(TimetableAnswer, '/timetable', {
            stopId: found.id,
            lineIds: lines.map(line => line.id).join(),
            ...when
        });
    }

    async function plan(from, to, time, { mode = 'departure', token, ...more } = {}) {
        const answer = await ask(
            RouteAnswer,
            '/route',
            {},
            { token, body: { from: await place(from), to: await place(to), time: iso(time), mode, ...more } }
        );
        const named = leg => ({ ...leg, lineName: answer.lines.find(line => line.id === leg.lineId)?.shortName });
        return { ...answer, routes: answer.routes.map(route => ({ ...route, legs: route.legs.map(named) })) };
    }

    return {
        send,
        ask,
        search,
        stop,
        detail,
        place,
        timetable,
        plan,
        times: async (name, date = TUESDAY) =>
            (await timetable(name, { date })).departures.map(each => hhmm(each.scheduledTime)).join(' '),
        between: async (from, to, when = { date: TUESDAY }) =>
            ask(StopToStopAnswer, '/stoptostop', {
                fromStopId: (await stop(from)).id,
                toStopId: (await stop(to)).id,
                ...when
            }),
        approach: async name => ask(ApproachAnswer, '/approach', { stopId: (await stop(name)).id }),
        bestRoute: async (...question) => (await plan(...question)).routes.map(describeRoute)[0]
    };
}
