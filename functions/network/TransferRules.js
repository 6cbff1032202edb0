import { ensure } from '../common/Lists.js';

/** The minutes that stand for a change which a feed forbids: more than any search looks ahead. */
export const FORBIDDEN_MINUTES = 0xffff;

const NO_RULES = [];

/** What the feeds' transfers.txt ask of a change from one pole to another. */
class TransferRules {
    constructor({ transfers, tripPattern }) {
        const tripSets = transfers.tripGroups.map(trips => trips && new Set(trips));
        /** By pole, then by far pole: rules for all trips or for those in their sets, the most specific first. */
        this.byPoles = new Map();
        transfers.minutes.forEach((minutes, at) => {
            const byFarPole = ensure(this.byPoles, transfers.fromPole[at], () => new Map());
            const [fromTrips, toTrips] = [tripSets[transfers.fromGroup[at]], tripSets[transfers.toGroup[at]]];
            ensure(byFarPole, transfers.toPole[at], () => []).push({ minutes, fromTrips, toTrips });
        });
        this.namedPatterns = new Set(
            transfers.tripGroups.flatMap(trips => trips?.map(trip => tripPattern[trip]) ?? [])
        );
    }

    #between(fromPole, toPole) {
        return this.byPoles.get(fromPole)?.get(toPole) ?? NO_RULES;
    }

    /** Whether a rule singles out trips of this pattern, so that one of its runs cannot stand in for another. */
    namesTripsOf(pattern) {
        return this.namedPatterns.has(pattern);
    }

    /** The least minutes for any change between two poles, or null if that depends on the buses. */
    minutesForAll(fromPole, toPole) {
        const rule = this.#between(fromPole, toPole).at(0);
        return rule?.fromTrips || rule?.toTrips ? null : (rule?.minutes ?? 0);
    }

    /** The least minutes for a change between two trips, or 0 where no rule asks for any. */
    minutesFor(fromPole, toPole, fromTrip, toTrip) {
        const applies = rule => (rule.fromTrips?.has(fromTrip) ?? true) && (rule.toTrips?.has(toTrip) ?? true);
        return this.#between(fromPole, toPole).find(applies)?.minutes ?? 0;
    }
}

/** For `network.derive`. */
export const transferRules = network => new TransferRules(network);
