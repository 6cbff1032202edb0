import { groupBy, range, unique } from '../functions/common/Lists.js';
import { calendarDayAt, dateOfDay } from '../functions/common/Time.js';
import { ALIGHT, DEPARTURE } from '../functions/network/CallFlags.js';
import { Network } from '../functions/network/Network.js';
import { compileFeed } from '../functions/nightly/feeds/CompileFeed.js';
import { describeOmission } from '../functions/nightly/feeds/Report.js';
import { linkNetwork } from '../functions/nightly/link/LinkNetwork.js';
import { REFRESH_LIMITS } from '../functions/nightly/refresh/RefreshLimits.js';
import { loadFares } from '../functions/serving/fares/RideFares.js';
import { presentStop } from '../functions/serving/stops/PresentStop.js';
import { createStreets } from '../functions/streets/Streets.js';
import { runCommand } from './Command.js';
import { findRawNames } from './feeds/RawNames.js';
import { readSource } from './Source.js';

const nameOf = line => `${line.shortName} ${line.longName}`.trim();

/** The lines on which a ride from end to end has no fare. */
async function linesWithoutFares(network) {
    const rides = range(0, network.patternLine.length)
        .map(pattern => ({
            boardCall: network.callsOf(pattern).find(call => network.callFlags[call] & DEPARTURE),
            alightCall: network.callsOf(pattern).findLast(call => network.callFlags[call] & ALIGHT)
        }))
        .filter(ride => ride.boardCall !== undefined);
    const fareOf = await loadFares(network, rides);
    return unique(rides.filter(ride => fareOf(ride).fareYen === null).map(ride => network.lineOfCall(ride.boardCall)));
}

async function faultsOf(network, { firstDay, lastDay, omissions }) {
    const unread = range(0, network.stopLat.length).filter(stop => !presentStop(network, stop).reading);
    const unpriced = await linesWithoutFares(network);
    const assumed = unique(network.services.flatMap(service => service.assumed)).filter(
        day => day >= firstDay && day <= lastDay
    );
    const repeats = unique(network.copyTrip).length;
    return [
        lastDay < calendarDayAt(Date.now()) && `It ended on ${dateOfDay(lastDay)}`,
        assumed.length > 0 &&
            `Sunday service is assumed on ${assumed.length} holidays that it does not list, from ${dateOfDay(Math.min(...assumed))}`,
        repeats > 0 && `Trips that only repeat another: ${repeats}`,
        unread.length > 0 && `${unread.length} stops have no reading, so a search in kana misses them`,
        unpriced.length > 0 && `Fares are missing on: ${unpriced.map(nameOf).join(', ')}`,
        ...Object.entries(findRawNames(network)).map(
            ([kind, names]) => `These ${kind} still look raw: ${names.join(', ')}`
        ),
        ...omissions.map(omission => `Left out of ${describeOmission(omission)}`)
    ].filter(Boolean);
}

await runCommand(
    { allowPositionals: true, options: { encoding: { type: 'string' } } },
    async ({ values, positionals }) => {
        if (positionals.length !== 1) {
            throw new Error('Usage: npm run feeds:check -- FILE_OR_URL [--encoding shift_jis]');
        }
        const feed = { id: 'checked', name: positionals[0], encoding: values.encoding };
        const bytes = await readSource(positionals[0], {
            maxBytes: REFRESH_LIMITS.packedBytes,
            timeoutMs: REFRESH_LIMITS.downloadMs
        });
        const { parts, ...edition } = await compileFeed(bytes, feed);
        const streets = createStreets([]);
        const columns = await linkNetwork([{ ...edition, feed, key: feed.id, schedule: parts.schedule }], { streets });
        const network = new Network(columns, { loadPart: (_edition, part) => parts[part], streets });
        const faults = await faultsOf(network, edition);
        const report = [
            `Operators: ${network.operators.map(operator => operator.name).join(', ')}`,
            `Dates: ${dateOfDay(edition.firstDay)} to ${dateOfDay(edition.lastDay)}`,
            `${network.stopLat.length} stops, ${network.poleLat.length} poles, ${network.lines.length} lines, ${network.tripStart.length} trips`,
            ...[...groupBy(network.lines, line => line.kind)].map(
                ([kind, lines]) => `Lines (${kind}): ${lines.map(nameOf).sort().join(', ')}`
            ),
            faults.length > 0 ? 'What is wrong:' : 'Nothing is wrong with it.',
            ...faults.map(fault => `- ${fault}`)
        ];
        console.log(report.join('\n'));
    }
);
