import { randomUUID } from 'expo-crypto';
import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

import { CLIP_NAME_LENGTH, limitsFor, PLAN_LIMITS } from '../../functions/common/Limits.js';
import { Id, Moment } from '../../functions/common/schemas/Basics.js';
import { isSameStop } from '../../functions/common/StopIds.js';
import { isoAt } from '../../functions/common/Time.js';
import { createStoredList } from '../stores/StoredList.js';

/** Lengths are in characters as a reader counts them, so 👨‍👩‍👧 is one. The messages are keys of the text catalogue. */
export const ClipName = z
    .string()
    .trim()
    .min(1, 'clips.nameEmpty')
    .refine(name => countGraphemes(name) <= CLIP_NAME_LENGTH, 'clips.nameLong');

const ClipEntry = z
    .looseObject({
        id: z.string(),
        name: z.string().min(1),
        stopId: Id,
        stopName: z.string(),
        lineIds: z.array(Id).min(1).max(PLAN_LIMITS.premium.lines),
        /** For each line, the directions chosen. */
        directions: z.record(Id, z.array(Id).min(1)),
        headsign: z.string().nullable(),
        position: z.int(),
        createdAt: Moment
    })
    .refine(clip => clip.lineIds.every(lineId => clip.directions[lineId]));

const signature = directions =>
    Object.entries(directions)
        .flatMap(([lineId, ids]) => ids.map(id => lineId + id))
        .sort()
        .join();

export const findClip = (clips, { stopId, directions }) =>
    clips.find(clip => isSameStop(clip.stopId, stopId) && signature(clip.directions) === signature(directions));

export function createClips({ storage, clock }) {
    const list = createStoredList(storage, 'clips', ClipEntry);
    const save = change =>
        list.update(clips =>
            change(clips).map((clip, position) => (clip.position === position ? clip : { ...clip, position }))
        );
    const edit = (id, changes) => save(clips => clips.map(clip => (clip.id === id ? { ...clip, ...changes } : clip)));
    const targetOf = ({ stopId, stopName, directions, headsign }) => ({
        stopId,
        stopName,
        lineIds: Object.keys(directions),
        directions,
        headsign
    });

    return Object.assign(list, {
        /** Gives `added`, `duplicate` or `full`. */
        async add(timetable, isPremium) {
            let outcome;
            await save(clips => {
                outcome = findClip(clips, timetable)
                    ? 'duplicate'
                    : clips.length >= limitsFor(isPremium).clips
                      ? 'full'
                      : 'added';
                const name = [...splitGraphemes(timetable.stopName)].slice(0, CLIP_NAME_LENGTH).join('');
                const clip = { id: randomUUID(), name, ...targetOf(timetable), createdAt: isoAt(clock.now()) };
                return outcome === 'added' ? [...clips, clip] : clips;
            });
            return outcome;
        },
        rename: async (id, name) => edit(id, { name: ClipName.parse(name) }),
        repoint: (id, timetable) => edit(id, targetOf(timetable)),
        remove: id => save(clips => clips.filter(clip => clip.id !== id)),
        reorder: ids => save(clips => [...clips].sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)))
    });
}
