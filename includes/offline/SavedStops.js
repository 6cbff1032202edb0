import { z } from 'zod';

import { uniqueBy } from '../../functions/common/Lists.js';
import { Stop } from '../../functions/common/schemas/Stops.js';
import { WeekAnswer } from '../../functions/common/schemas/Timetables.js';
import { isSameStop } from '../../functions/common/StopIds.js';

// These list what the offline cache holds, so that whatever was viewed can be found again without a connection.
// A key is `kind.stopId`, or `kind.fromStopId.toStopId` for a pair, and may go on after that.

const STOP_KINDS = ['approach', 'stop', 'week'];
const PAIR_KINDS = ['rides', 'rideWeek'];

const AboutStop = z.object({ stop: Stop });
const AboutLine = WeekAnswer.pick({ line: true });
const AboutPair = z.object({ from: Stop, to: Stop });

/** The latest saved answer about each subject, as `{ids, answer}`, where `idCount` ids of its key name the subject. */
function latestAnswers(cache, kinds, idCount, schema, isWanted = () => true) {
    const idsOf = key => key.split('.').slice(1, 1 + idCount);
    const keys = cache.keys().filter(key => kinds.includes(key.split('.')[0]));
    return uniqueBy(keys, key => idsOf(key).join())
        .filter((key, at) => isWanted(idsOf(key), at))
        .map(key => ({ ids: idsOf(key), answer: cache.read(key, schema)?.answer }))
        .filter(({ answer }) => answer);
}

// A revision can change a Stop's id. Each keeps the id that it was asked for by, since its answers are saved under that.

/**
 * The pairs of Stops that were viewed in the last 7 days, latest first, as `{from, to}`. A saved answer is slow to read,
 * so only those are read that pass `isWanted([fromStopId, toStopId], index)`.
 */
export const savedPairs = (cache, isWanted) =>
    latestAnswers(cache, PAIR_KINDS, 2, AboutPair, isWanted).map(({ ids, answer }) => ({
        from: { ...answer.from, id: ids[0] },
        to: { ...answer.to, id: ids[1] }
    }));

/** The other ends of the viewed pairs that start or end at a Stop, latest first. */
export const savedPartners = (cache, stopId) =>
    uniqueBy(
        savedPairs(cache, ids => ids.some(id => isSameStop(id, stopId))).map(({ from, to }) =>
            isSameStop(from.id, stopId) ? to : from
        ),
        stop => stop.id
    );

/** The Stops that were viewed in the last 7 days, on their own or in a pair. */
export function savedStops(cache) {
    const alone = latestAnswers(cache, STOP_KINDS, 1, AboutStop).map(({ ids, answer }) => ({
        ...answer.stop,
        id: ids[0]
    }));
    return uniqueBy([...alone, ...savedPairs(cache).flatMap(({ from, to }) => [from, to])], stop => stop.id);
}

/** The lines whose timetables at a Stop were viewed in the last 7 days, latest first. */
export function savedLines(cache, stopId) {
    const prefix = `week.${stopId}.`;
    return cache.keys().flatMap(key => {
        const saved = key.startsWith(prefix) && cache.read(key, AboutLine);
        return saved ? { ...saved.answer.line, id: key.slice(prefix.length) } : [];
    });
}
