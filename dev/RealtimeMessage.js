import { TYPES } from '../functions/serving/live/feed/Schema.js';

/** The bytes of a GTFS-Realtime feed that holds these entities. */
export function encodeMessage(entities, nowMs) {
    const message = TYPES.FeedMessage.fromObject({
        header: { gtfsRealtimeVersion: '2.0', timestamp: Math.floor(nowMs / 1000) },
        entity: entities.map((entity, at) => ({ id: String(at), ...entity }))
    });
    return Buffer.from(TYPES.FeedMessage.encode(message).finish());
}
