import { positionAt } from '../../dev/demo/TownMap.js';
import { isoAt } from '../../functions/common/Time.js';
import { Itinerary, placeOfCall } from '../../includes/journey/Itinerary.js';

const iso = time => `2026-06-02T${`${time}:00`.replace(/^\d:/, '0$&').slice(0, 8)}+09:00`;

/** The Unix time of `8:00` or `8:00:30` on the day of these itineraries. */
export const msOf = time => Date.parse(iso(time));

export const fixAt = (east, north, accuracyMeters = 10) => ({ ...positionAt(east, north), accuracyMeters });

function readCall(text, before) {
    const [name, times, ...corners] = text.split(' ');
    const [arrives, departs = arrives] = times.split('-');
    const points = corners.map(corner => positionAt(...corner.split(',').map(Number)));
    const path = before ? [before, ...points].map(({ lat, lon }) => [lat, lon]) : null;
    return {
        stopId: name,
        name,
        reading: null,
        pole: null,
        connections: 1,
        ...points.at(-1),
        arriveAt: iso(arrives),
        departAt: iso(departs),
        path
    };
}

function readRide(text) {
    const [head, body] = text.split(': ');
    const [id, ...options] = head.split(' ');
    const { walk = 0, kind = 'local' } = Object.fromEntries(options.map(option => option.split('=')));
    const calls = body.split('; ').reduce((read, call) => [...read, readCall(call, read.at(-1))], []);
    const line = {
        id,
        operatorId: 'a',
        operatorName: 'a',
        shortName: id,
        longName: '',
        color: null,
        kind,
        hasRealtime: true
    };
    const sign = { headsign: calls.at(-1).name, via: null, pole: null, needsBooking: false };
    const joining = { walkMinutes: Number(walk), stayAboard: options.includes('stay') };
    return { line, ...sign, ...joining, fareYen: 200, lowestFareYen: 200, calls, beyond: [], next: null };
}

/**
 * An itinerary from rides written as `R1 walk=3: A 8:00 0,0; B 8:05-8:07 500,0 500,300`. After a call's time come the
 * corners of the road up to it, in metres east and north. A ride may also be marked `stay` or `kind=highway`.
 */
export function itineraryOf(...texts) {
    const rides = texts.map(readRide);
    const [from, to] = [rides[0].calls[0], rides.at(-1).calls.at(-1)].map(placeOfCall);
    return Itinerary.parse({ from, to, rides, lastWalkMinutes: 0 });
}

/** A ride of a RidesAnswer at `time`, whose bus runs `late` minutes late and has left the call `passed`. */
export function foundRide(ride, time, { late = 0, passed = -1, isLocated = true, calledOff = null } = {}) {
    const delayed = field => ride.calls.map(call => isoAt(Date.parse(call[field]) + late * 60_000));
    const forecast = {
        updatedAt: iso(time),
        arrivals: delayed('arriveAt'),
        departures: delayed('departAt'),
        passed,
        reached: passed,
        isLocated
    };
    return {
        ride,
        report: { bus: { checkedAt: iso(time) }, calledOff, forecast: calledOff === 'run' ? null : forecast }
    };
}
