/** The stored columns. Without these declarations V8 would keep this many in a hash table, and halve search speed. */
export class StoredColumns {
    editions;
    operators;
    lines;
    services;
    municipalities;
    texts;
    streetTiles;

    stopNames;
    stopKeys;
    stopLat;
    stopLon;
    stopMunicipality;
    stopPoleStarts;

    poleLat;
    poleLon;
    poleLabel;
    poleCell;

    patternLine;
    patternNote;
    patternEdition;
    patternCallStarts;
    patternTripStarts;

    callPole;
    callFlags;
    callHeadsign;
    callVia;
    callFastestHop;

    tripStart;
    tripService;
    tripProfile;
    tripNote;
    arrivalOffsets;
    departureOffsets;
    throughFrom;
    throughTo;

    walkStarts;
    walkPole;
    walkMeters;
    walkFollowsStreets;
    cellLinkStarts;
    cellLinkCell;
    cellLinkMeters;
}
