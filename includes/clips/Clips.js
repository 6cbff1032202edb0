import { randomUUID } from 'expo-crypto';
import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

import { CLIP_NAME_LENGTH, limitsFor, PLAN_LIMITS } from '../../functions/common/Limits.js';
import { CalendarDate, Id, Moment } from '../../functions/common/schemas/Basics.js';
import { isoAt } from '../../functions/common/Time.js';
import { pairTitle } from '../rides/RideWords.js';
import { createStoredList } from '../stores/StoredList.js';
import { isPair, isSameTarget, pairOf, targetOfPair } from './Targets.js';

/** Lengths are in characters as a reader counts them, so 👨‍👩‍👧 is one. The messages are keys of the text catalogue. */
export const ClipName = z
    .string()
    .trim()
    .min(1, 'clips.nameEmpty')
    .refine(name => countGraphemes(name) <= CLIP_NAME_LENGTH, 'clips.nameLong');

const AnyClip = z.looseObject({
    id: z.string(),
    name: z.string().min(1),
    stopId: Id,
    stopName: z.string(),
    position: z.int(),
    createdAt: Moment
});

const LineClip = AnyClip.extend({
    lineIds: z.array(Id).min(1).max(PLAN_LIMITS.premium.lines),
    /** For each line, the directions chosen. */
    directions: z.record(Id, z.array(Id).min(1)),
    headsign: z.string().nullable()
}).refine(clip => clip.lineIds.every(lineId => clip.directions[lineId]));

const PairClip = AnyClip.extend({
    toStopId: Id,
    toStopName: z.string(),
    /** The timetable day on which the card shows the way back. The next morning it shows the way there again. */
    reversedOn: CalendarDate.optional()
});

export const findClip = (clips, target) => clips.find(clip => isSameTarget(clip, target));

function storedFieldsOf(target) {
    const { stopId, stopName, directions, headsign } = target;
    return isPair(target)
        ? targetOfPair(pairOf(target))
        : { stopId, stopName, lineIds: Object.keys(directions), directions, headsign };
}

export function defaultName(target) {
    const name = isPair(target) ? pairTitle(pairOf(target)) : target.stopName;
    return [...splitGraphemes(name)].slice(0, CLIP_NAME_LENGTH).join('');
}

export function createClips({ storage, clock }) {
    const list = createStoredList(storage, 'clips', z.union([LineClip, PairClip]));
    const save = change =>
        list.update(clips =>
            change(clips).map((clip, position) => (clip.position === position ? clip : { ...clip, position }))
        );
    const edit = (id, changes) => save(clips => clips.map(clip => (clip.id === id ? { ...clip, ...changes } : clip)));

    return Object.assign(list, {
        /** Gives `added`, `duplicate` or `full`. */
        async add(target, isPremium) {
            let outcome;
            await save(clips => {
                const isFull = clips.length >= limitsFor(isPremium).clips;
                outcome = findClip(clips, target) ? 'duplicate' : isFull ? 'full' : 'added';
                const clip = {
                    id: randomUUID(),
                    name: defaultName(target),
                    ...storedFieldsOf(target),
                    createdAt: isoAt(clock.now())
                };
                return outcome === 'added' ? [...clips, clip] : clips;
            });
            return outcome;
        },
        rename: async (id, name) => edit(id, { name: ClipName.parse(name) }),
        repoint: (id, target) => edit(id, storedFieldsOf(target)),
        /** Shows a pair's way back on a date, or its way there again without one. */
        reverse: (id, date) => edit(id, { reversedOn: date }),
        remove: id => save(clips => clips.filter(clip => clip.id !== id)),
        reorder: ids => save(clips => [...clips].sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)))
    });
}
