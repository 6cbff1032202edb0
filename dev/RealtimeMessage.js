import bindings from 'gtfs-realtime-bindings';

const { FeedMessage } = bindings.transit_realtime;

/** The bytes of a GTFS-Realtime feed that holds these entities. */
export function encodeMessage(entities, nowMs) {
    const message = FeedMessage.fromObject({
        header: { gtfsRealtimeVersion: '2.0', timestamp: Math.floor(nowMs / 1000) },
        entity: entities.map((entity, at) => ({ id: String(at), ...entity }))
    });
    return Buffer.from(FeedMessage.encode(message).finish());
}
