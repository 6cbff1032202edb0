import { groupBy, range } from '../common/Lists.js';

/** The minutes that stand for a change which a feed forbids: more than any search looks ahead. */
export const FORBIDDEN_MINUTES = 0xffff;

const NO_RULES = [];

/** What the feeds' transfers.txt ask of a change from one pole to another. */
class TransferRules {
    constructor({ transfers, tripPattern, poleStop }) {
        const tripSets = transfers.tripGroups.map(trips => trips && new Set(trips));
        /** A rule holds for all trips, or for those in its sets. The most specific of a pair of poles comes first. */
        const rules = range(0, transfers.minutes.length).map(rule => ({
            pair: transfers.fromPole[rule] * poleStop.length + transfers.toPole[rule],
            minutes: transfers.minutes[rule],
            fromTrips: tripSets[transfers.fromGroup[rule]],
            toTrips: tripSets[transfers.toGroup[rule]]
        }));
        this.poleCount = poleStop.length;
        this.byPair = groupBy(rules, rule => rule.pair);
        this.namedPatterns = new Set(
            transfers.tripGroups.flatMap(trips => trips?.map(trip => tripPattern[trip]) ?? [])
        );
    }

    #between(fromPole, toPole) {
        return this.byPair.get(fromPole * this.poleCount + toPole) ?? NO_RULES;
    }

    /** Whether a rule singles out trips of this pattern, so that one of its runs cannot stand in for another. */
    namesTripsOf(pattern) {
        return this.namedPatterns.has(pattern);
    }

    /** Whether the minutes between these poles depend on which buses the rider changes between. */
    dependsOnTrips(fromPole, toPole) {
        return this.#between(fromPole, toPole).some(rule => rule.fromTrips || rule.toTrips);
    }

    /** The least minutes for a change, or 0 where no rule asks for any. Without the trips, only general rules count. */
    minutesFor(fromPole, toPole, fromTrip, toTrip) {
        const applies = rule => (rule.fromTrips?.has(fromTrip) ?? true) && (rule.toTrips?.has(toTrip) ?? true);
        return this.#between(fromPole, toPole).find(applies)?.minutes ?? 0;
    }
}

/** For `network.derive`. */
export const transferRules = network => new TransferRules(network);
