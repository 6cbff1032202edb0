import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { unique } from '../../common/Lists.js';
import { PREFECTURES } from '../../common/Prefectures.js';
import { WebLink } from '../../common/schemas/Basics.js';
import { Line } from '../../common/schemas/Lines.js';

/** One line of supported.jsonl. docs/operators.md describes its fields. */
const FeedEntry = z.object({
    id: z.string().min(1),
    /** The ids of other copies of this feed that were once listed. Clips made on them still find their lines. */
    formerIds: z.array(z.string().min(1)).optional(),
    name: z.string().min(1),
    prefecture: z.enum(PREFECTURES),
    licence: z.string().min(1),
    static: WebLink,
    next: WebLink.optional(),
    realtime: z.strictObject({ tripUpdates: WebLink, vehiclePositions: WebLink, alerts: WebLink }).partial().optional(),
    encoding: z.string().optional(),
    lineKinds: z.record(z.string(), Line.shape.kind).optional()
});

const FeedList = z
    .array(FeedEntry)
    .refine(feeds => unique(feeds.map(feed => feed.id)).length === feeds.length, 'two feeds have the same id');

export function checkFeedList(entries) {
    const { data, error } = FeedList.safeParse(entries);
    if (error) {
        throw new Error(`The feed list is not valid:\n${z.prettifyError(error)}`);
    }
    return data;
}

function readJsonLines(file) {
    const lines = readFileSync(new URL(file, import.meta.url), 'utf8').split('\n');
    return lines.filter(line => line.trim()).map(line => JSON.parse(line.trim()));
}

/** The feeds that the app supports. */
export const readSupportedFeeds = () => checkFeedList(readJsonLines('supported.jsonl'));

/** `{url, reason}` for each feed that was looked at and turned down, so that it is not suggested again. */
export const readDeclinedFeeds = () => readJsonLines('declined.jsonl');

/** Where a feed's coming revision is: as its entry says, or by the convention of the two big hosts. */
export function nextRevisionUrl(feed) {
    const byConvention = feed.static.replace(/([?&](?:rid|date)=)current\b/, '$1next');
    return feed.next ?? (byConvention === feed.static ? null : byConvention);
}
