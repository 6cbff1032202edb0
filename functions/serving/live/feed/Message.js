import protobuf from 'protobufjs';

import { LIVE } from '../../../common/Limits.js';
import { MINUTE_MS } from '../../../common/Time.js';
import { readAlert } from './ReadAlert.js';
import { Entity } from './Entity.js';
import { decode, msOfField, readSmall, TRIP, TYPES } from './Schema.js';

const { header, entity } = TYPES.FeedMessage.fields;
const { isDeleted, tripUpdate, vehicle, alert, tripModifications } = TYPES.FeedEntity.fields;

/** How long the last word on a bus is kept after the feed has stopped listing it. */
const DROPPED_KEPT_MS = 180 * MINUTE_MS;

const BLACKOUT_BUSES = 5;

export const EXTRA_BUSES_KEY = '\nextra';

/** The key of the entities that name a run by its route and start time, without a trip_id. */
export const routeKey = routeId => `\nroute ${routeId}`;

function keyOf(found) {
    const { relationship, tripChecksum } = found;
    const isExtra = relationship === TRIP.ADDED || relationship === TRIP.NEW || relationship === TRIP.DUPLICATED;
    return isExtra ? EXTRA_BUSES_KEY : tripChecksum || routeKey(found.trip.routeId);
}

const decodeWhole = (type, reader) => decode(() => type.decodeDelimited(reader)) ?? type.create();

function addEntity(message, key, found) {
    const others = message.entities.get(key);
    if (others) {
        others.push(found);
    } else {
        // Most keys have one entity, and pushing onto an empty list would set aside room for 17.
        message.entities.set(key, [found]);
    }
    message.hasUnnamedTrips ||= !found.tripChecksum;
}

/** Adds one field of a FeedEntity, with the reader at its value. */
function addPart(message, field, reader, times) {
    if (field === tripUpdate.id || field === vehicle.id) {
        const found = new Entity(field === vehicle.id ? TYPES.VehiclePosition : TYPES.TripUpdate, reader, times);
        if (found.hasTrip) {
            addEntity(message, keyOf(found), found);
        }
    } else if (field === alert.id) {
        message.alerts.push(readAlert(decodeWhole(TYPES.Alert, reader)));
    } else if (field === tripModifications.id) {
        message.detours.push(decodeWhole(TYPES.TripModifications, reader));
    }
}

function readFeedEntity(message, reader, times) {
    for (const end = reader.uint32() + reader.pos; reader.pos < end;) {
        const tag = readSmall(reader);
        const position = reader.pos;
        if (tag >>> 3 === isDeleted.id && reader.bool()) {
            return;
        }
        addPart(message, tag >>> 3, reader, times);
        reader.pos = position;
        reader.skipType(tag & 7);
    }
}

/** Where a message's header and its entities begin. */
function findParts(reader) {
    const parts = { headerAt: -1, entitiesAt: [] };
    while (reader.pos < reader.len) {
        const tag = readSmall(reader);
        if (tag >>> 3 === entity.id) {
            parts.entitiesAt.push(reader.pos);
        } else if (tag >>> 3 === header.id) {
            parts.headerAt = reader.pos;
        }
        reader.skipType(tag & 7);
    }
    return parts;
}

/**
 * Reads a GTFS-Realtime message as far as is needed to find things in it. Throws if the bytes are not one.
 *
 *     feedMs      the time in its header; NaN if that is missing or in the future
 *     fetchedMs   when we fetched it
 *     checkedMs   the moment that it speaks for: `feedMs`, or else `fetchedMs`
 *     entities    a Map to lists of Entity, from a trip_id's checksum, a `routeKey` or EXTRA_BUSES_KEY
 *     hasUnnamedTrips   some entity has no trip_id
 *     alerts      as `readAlert` gives them
 *     detours     its TripModifications
 */
export function readMessage(bytes, fetchedMs) {
    const reader = protobuf.Reader.create(bytes);
    const { headerAt, entitiesAt } = findParts(reader);
    if (headerAt < 0) {
        throw new Error('the answer is not GTFS-Realtime');
    }
    reader.pos = headerAt;
    const headerMs = msOfField(TYPES.FeedHeader.decodeDelimited(reader).timestamp);
    const feedMs = headerMs <= fetchedMs + LIVE.freshMs ? headerMs : NaN;
    const message = {
        feedMs,
        fetchedMs,
        checkedMs: feedMs || fetchedMs,
        entities: new Map(),
        hasUnnamedTrips: false,
        alerts: [],
        detours: []
    };
    const times = { feedMs, checkedMs: message.checkedMs };
    for (const position of entitiesAt) {
        reader.pos = position;
        readFeedEntity(message, reader, times);
    }
    return message;
}

const isAmong = ({ type, tripChecksum, startChecksum }, entities) =>
    entities.some(
        each => each.type === type && each.startChecksum === startChecksum && each.tripChecksum === tripChecksum
    );

/** Whether many running buses vanish at once, which is a fault at the producer and withdraws nothing. */
function isBlackout(before, message) {
    const running = () => [...before.entities.values()].flat().filter(each => !each.isDropped && !each.isCancellation);
    return message.entities.size + message.alerts.length === 0 && running().length >= BLACKOUT_BUSES;
}

/**
 * The message to work from, given the one before. A bus that drops out of its feed may still be coming, so its last
 * entity is carried over. A message older than the one before comes from a lagging cache, and is passed over.
 */
export function latestMessage(before, message) {
    if (message.feedMs < before.feedMs || isBlackout(before, message)) {
        return before;
    }
    before.entities.forEach((entities, key) => {
        const listed = message.entities.get(key);
        for (const old of entities) {
            if (!(listed && isAmong(old, listed)) && message.checkedMs - old.checkedMs <= DROPPED_KEPT_MS) {
                addEntity(message, key, old.drop());
            }
        }
    });
    return message;
}
