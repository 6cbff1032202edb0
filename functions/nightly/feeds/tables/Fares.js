import { unique, uniqueBy } from '../../../common/Lists.js';
import { ANY, HIGHEST_YEN } from '../../../network/FareTable.js';
import { Interner } from '../../../containers/Interner.js';
import { readYen } from '../../../gtfs/Values.js';
import { FareTableBuilder } from '../FareTableBuilder.js';
import { checkLimit } from '../FeedLimits.js';
import { agencyOfRow } from './Agencies.js';

const UNKNOWN_ZONE = -1;

/** Fares by fare_id: `{yen, agency, hasRules, byZone}`. `yen` is NaN if unusable, and the rules set the last two. */
async function readPrices(archive, agencies) {
    const fares = new Map();
    await archive.readIfPresent('fare_attributes.txt', ['fare_id', 'price'], row => {
        const yen = ['', 'JPY'].includes(row.get('currency_type').normalize('NFKC').toUpperCase())
            ? readYen(row.get('price'))
            : NaN;
        const isUsable = yen <= HIGHEST_YEN;
        if (!isUsable) {
            archive.report.leaveOut(
                'fare without a believable price in yen',
                row,
                `${row.get('price')} ${row.get('currency_type')}`
            );
        }
        if (fares.has(row.get('fare_id'))) {
            return archive.report.leaveOut('row with a repeated fare_id', row, row.get('fare_id'));
        }
        fares.set(row.get('fare_id'), {
            yen: isUsable ? yen : NaN,
            agency: agencyOfRow(agencies, row),
            hasRules: false,
            byZone: false
        });
    });
    return fares;
}

/** An agency's one price without rules. Beside a table of stop pairs such a price is a leftover, not a flat fare. */
function flatFareOf(agency, fares) {
    const own = fares.filter(fare => (fare.agency ?? agency) === agency);
    const prices = unique(own.filter(fare => !fare.hasRules).map(fare => fare.yen));
    return prices.length === 1 && prices[0] >= 0 && !own.some(fare => fare.byZone) ? prices[0] : null;
}

/** The feed's fare rules and flat fares, and `zoneOf(pole)` in the numbering that the rules use. */
export async function readFares(archive, { agencies, routes, poles }) {
    const fares = await readPrices(archive, agencies);
    const zones = new Interner();
    poles.forEach(pole => zones.add(pole.zone));
    const builder = new FareTableBuilder(zones.values.length);

    await archive.readIfPresent('fare_rules.txt', ['fare_id'], row => {
        const fare = fares.get(row.get('fare_id'));
        if (!fare) {
            return archive.report.leaveOut('rule of an unknown fare', row, row.get('fare_id'));
        }
        const routeId = row.get('route_id');
        const route = routeId && routes.get(routeId);
        const origin = zones.find(row.get('origin_id'));
        const destination = zones.find(row.get('destination_id'));
        const passed = zones.find(row.get('contains_id'));
        fare.hasRules = true;
        fare.byZone ||= origin !== ANY || destination !== ANY || passed !== ANY;
        if ([route, origin, destination, passed].includes(undefined)) {
            archive.report.leaveOut('rule for an unknown route or zone', row, row.cells.join().trim());
        }
        if (route === null || Number.isNaN(fare.yen) || [route, origin, destination].includes(undefined)) {
            return;
        }
        const rule = { fare, route, origin, destination };
        if (passed === ANY) {
            builder.add(rule);
        } else {
            // No ride passes an unknown zone. Forgetting just that row would let the fare's other rows match alone.
            checkLimit(archive.limits, 'faresOfRide', builder.addPassing(rule, passed ?? UNKNOWN_ZONE), row);
        }
    });
    const kinds = uniqueBy(fares.values(), fare => `${fare.agency?.index} ${fare.hasRules ? fare.byZone : fare.yen}`);
    return {
        rules: builder.build(),
        flatFares: [...agencies.values()].map(agency => flatFareOf(agency, kinds)),
        zoneOf: pole => zones.find(pole.zone)
    };
}
