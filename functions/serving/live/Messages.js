import bindings from 'gtfs-realtime-bindings';

const { FeedMessage } = bindings.transit_realtime;

/**
 * A GTFS-Realtime message's entities by kind, each with the feed's time as `feedMs`. They are plain objects, in which
 * a missing field is absent: the decoder's own objects would read it as 0. An idle feed may be empty.
 */
export function readMessage(bytes) {
    const message =
        bytes.length > 0 ? FeedMessage.toObject(FeedMessage.decode(bytes), { longs: Number, enums: String }) : {};
    const feedMs = message.header?.timestamp * 1000;
    const entities = (message.entity ?? []).filter(entity => !entity.isDeleted);
    const ofKind = kind =>
        entities.filter(entity => entity[kind]).map(entity => ({ ...entity[kind], id: entity.id, feedMs }));
    return { updates: ofKind('tripUpdate'), vehicles: ofKind('vehicle'), alerts: ofKind('alert') };
}

/** When an entity was last brought up to date: by its own timestamp, else by its feed's. */
export const timeOfEntity = entity => entity.timestamp * 1000 || entity.feedMs;
