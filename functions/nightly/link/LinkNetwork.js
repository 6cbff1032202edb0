import { concatenate, ownersOf, startsOf } from '../../containers/Columns.js';
import { Interner } from '../../containers/Interner.js';
import { packTexts } from '../../containers/TextColumn.js';
import { Network } from '../../network/Network.js';
import { groupStops } from '../poles/GroupStops.js';
import { labelsWithSides } from '../poles/TwinPoles.js';
import { linkCopies } from './LinkCopies.js';
import { linkLines } from './LinkLines.js';
import { linkStopSearch } from './LinkStopSearch.js';
import { linkTransfers } from './LinkTransfers.js';
import { linkWalks } from './LinkWalks.js';

function linkStops(editions, texts, places) {
    const rowsByEdition = editions.map(({ schedule }, edition) =>
        schedule.poles.map(pole => ({ edition, pole: 0, ...pole }))
    );
    const stops = groupStops(rowsByEdition.flat());
    const spots = stops.flatMap(stop => stop.poles);
    spots.forEach((rows, pole) => rows.forEach(row => (row.pole = pole)));
    const poles = spots.map(([row]) => row);
    const labels = stops.flatMap(stop => labelsWithSides(stop.poles.map(([row]) => row)));
    return {
        poles,
        poleNumbers: rowsByEdition.map(rows => rows.map(row => row.pole)),
        columns: {
            ...linkStopSearch(stops, places),
            stopLat: Float64Array.from(stops, stop => stop.lat),
            stopLon: Float64Array.from(stops, stop => stop.lon),
            stopPoleStarts: startsOf(stops.map(stop => stop.poles.length)),
            poleLat: Float64Array.from(poles, pole => pole.lat),
            poleLon: Float64Array.from(poles, pole => pole.lon),
            poleLabel: Int32Array.from(labels, label => texts.add(label))
        }
    };
}

/**
 * Joins editions, each `{feed, key, firstDay, lastDay, fetchedOn, publisher, schedule}`, into the columns of one network.
 * `places` names each Stop's municipality and `streets` measures the walks.
 */
export async function linkNetwork(editions, { places, streets }) {
    const texts = new Interner();
    const { poles, poleNumbers, columns: stopColumns } = linkStops(editions, texts, places);
    const { operators, lines, lineNumbers } = linkLines(editions);
    const textNumbers = editions.map(({ schedule }) => schedule.texts.map(text => texts.add(text)));

    const startsFor = name => startsOf(editions.map(({ schedule }) => schedule[name].length));
    const [patternStarts, callStarts, tripStarts] = ['patternLine', 'callPole', 'tripStart'].map(startsFor);
    const join = (Type, name, convert = column => column) =>
        concatenate(
            Type,
            editions.map(({ schedule }, at) => convert(schedule[name], at))
        );
    const renumbered = (name, numbers) =>
        join(Int32Array, name, (column, at) => column.map(value => numbers[at][value]));
    const shifted = (name, starts) => join(Int32Array, name, (column, at) => column.map(value => value + starts[at]));

    const columns = {
        ...stopColumns,
        patternLine: renumbered('patternLine', lineNumbers),
        patternNote: renumbered('patternNote', textNumbers),
        patternBooking: shifted('patternBooking', startsFor('bookings')),
        patternEdition: ownersOf(patternStarts),
        patternCallStarts: startsOf(join(Int32Array, 'patternCallCounts')),
        patternTripStarts: startsOf(join(Int32Array, 'patternTripCounts')),
        callPole: renumbered('callPole', poleNumbers),
        callFlags: join(Uint8Array, 'callFlags'),
        callHeadsign: renumbered('callHeadsign', textNumbers),
        callVia: renumbered('callVia', textNumbers),
        callNote: renumbered('callNote', textNumbers),
        tripStart: join(Uint16Array, 'tripStart'),
        tripService: shifted('tripService', startsFor('services')),
        tripProfile: shifted('tripProfile', startsFor('arrivalOffsets')),
        tripNote: renumbered('tripNote', textNumbers),
        tripShortName: renumbered('tripShortName', textNumbers),
        arrivalOffsets: join(Uint16Array, 'arrivalOffsets'),
        departureOffsets: join(Uint16Array, 'departureOffsets'),
        ...(await linkWalks(poles, streets))
    };
    const joined = {
        ...columns,
        ...linkTransfers(editions, { poleNumbers, tripStarts, columns }),
        editions: editions.map(({ feed, key, firstDay, lastDay, fetchedOn }, at) => ({
            feed,
            key,
            firstDay,
            lastDay,
            fetchedOn,
            patternStart: patternStarts[at],
            callStart: callStarts[at],
            tripStart: tripStarts[at],
            tripEnd: tripStarts[at + 1]
        })),
        services: editions.flatMap(({ schedule, firstDay, lastDay }) =>
            schedule.services.map(service => ({ ...service, validFrom: firstDay, validTo: lastDay }))
        ),
        bookings: editions.flatMap(({ schedule }) => schedule.bookings),
        operators,
        lines,
        texts: packTexts(texts.values)
    };
    return { ...joined, ...linkCopies(new Network(joined, {})) };
}
