/**
 * The stored network. A column is named after its table and has one value for each row of it. A `…Starts` column gives
 * each row's range in another table. "Text" is an index into `texts`, where 0 is none. Days count from 1970-01-01.
 *
 * The fields are declared because V8 would otherwise keep this many in a hash table, and halve the speed of a search.
 */
export class StoredColumns {
    /** `{feed, key, firstDay, lastDay, fetchedOn, patternStart, callStart, tripStart, tripEnd}`: its days and its rows. */
    editions;
    /** `{index, id, key, name, url, phone, fareUrl, feedId, publisher}`. */
    operators;
    /** The Lines, as nightly/link/LinkLines.js describes them. */
    lines;
    /** The days on which trips run, as ServiceCalendar.js describes them. */
    services;
    /** `{url, infoUrl, phone, message}`: a way to book a bus, or null for none. */
    bookings;
    /** The place index's municipalities. */
    municipalities;
    /** A text column of signs, labels and notes, each stored once. */
    texts;
    /** The names of the street tiles on which the walks were measured. */
    streetTiles;

    /** A text column of the names that riders see. */
    stopNames;
    /** A text column of the folded name, from which ids are made, and the reading. */
    stopKeys;
    /** A text column of every spelling and sound of the Stop's names, for the matcher. */
    stopSearchKeys;
    /** The middle of the Stop's poles, in degrees north. */
    stopLat;
    /** The middle of the Stop's poles, in degrees east. */
    stopLon;
    /** An index into `municipalities`, or -1. */
    stopMunicipality;
    /** The Stop's poles. */
    stopPoleStarts;

    /** Degrees north. */
    poleLat;
    /** Degrees east. */
    poleLon;
    /** Text: what tells the pole from its Stop's others, such as 2番のりば. */
    poleLabel;

    /** An index into `lines`. */
    patternLine;
    /** Text: route_desc. */
    patternNote;
    /** An index into `bookings`. */
    patternBooking;
    /** An index into `editions`. */
    patternEdition;
    /** The pattern's calls, in the order of the ride. */
    patternCallStarts;
    /** The pattern's trips, by start time. None overtakes another. */
    patternTripStarts;

    /** The pole that is called at. */
    callPole;
    /** What a rider may do there, as the bits of CallFlags.js. */
    callFlags;
    /** Text: the destination on the bus's sign there, without 行. */
    callHeadsign;
    /** Text: the way that the sign names, without 経由. */
    callVia;
    /** Text: the rest of the sign, such as 急行. */
    callNote;

    /** The first departure, in minutes after midnight of the day on which the trip sets out: 0 to 1439. */
    tripStart;
    /** An index into `services`. */
    tripService;
    /** Where the trip's times begin in the two columns of offsets. Trips with equal running times share them. */
    tripProfile;
    /** Text: jp_trip_desc. */
    tripNote;
    /** Text: trip_short_name. */
    tripShortName;
    /** For each call of a profile, the minutes from `tripStart` to the arrival. */
    arrivalOffsets;
    /** For each call of a profile, the minutes from `tripStart` to the departure. */
    departureOffsets;

    /** A trip at whose end a rider may stay aboard. */
    throughFrom;
    /** The trip that it goes on as, on the days when both run. */
    throughTo;
    /** What transfers.txt asks of changes between poles, as TransferRules.js reads it. */
    transfers;

    /** A trip that is a bus which another trip also publishes. See Copies.js. */
    copyTrip;
    /** The trip that stands for it on the days when both run. A copy may have several rows, the preferred first. */
    copyOriginal;

    /** For each pole, the walks from it, shortest first. They include the one of 0 m to itself. */
    walkStarts;
    /** The pole at the far end. */
    walkPole;
    /** The length in metres. */
    walkMeters;
    /** 1 if it was measured along streets, 0 if in a straight line. */
    walkFollowsStreets;
}
