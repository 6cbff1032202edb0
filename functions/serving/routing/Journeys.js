import { ROUTE, walkMinutes } from '../../common/Limits.js';
import { sumOf, uniqueBy } from '../../common/Lists.js';
import { choosePoles } from './ChoosePoles.js';
import { directRides } from './DirectRides.js';
import { nearestOnly, unhurried, walkBetween } from './Ends.js';
import { Searches } from './Searches.js';
import { walksBetween } from './Transfers.js';

/** After the best journey, one more bus has to save this many minutes to be offered. */
const GAIN_PER_BUS = 10;

/** How much longer than the one before, waiting included, the next journey is expected to take in a city. */
const LIKELY_EXTRA_MINUTES = 8;

/** `walks[i]` comes before `rides[i]`, and the last walk ends the journey. */
function summarise(rides, walks, departure, arrival) {
    const waits = rides
        .slice(1)
        .map((ride, at) => ride.departure - rides[at].arrival - walkMinutes(walks[at + 1].meters));
    return {
        key: rides.map(ride => `${ride.trip} ${ride.day} ${ride.boardCall} ${ride.alightCall}`).join(),
        rides,
        walks,
        departure,
        arrival,
        waits: [0, ...waits],
        transfers: Math.max(0, rides.filter(ride => !ride.stayAboard).length - 1),
        walkMinutes: sumOf(walks, walk => walkMinutes(walk.meters))
    };
}

function journeyOf(network, buses, request, within) {
    const { origin, destination, minute, arriveBy } = request;
    const { callPole } = network;
    const earliest = arriveBy ? minute - within : minute;
    const rides = choosePoles(network, buses, request, { earliest, latest: earliest + within });
    const walks = [
        origin.walks.get(callPole[rides[0].boardCall]),
        ...walksBetween(network, rides),
        destination.walks.get(callPole[rides.at(-1).alightCall])
    ];
    const departure = rides[0].departure - walkMinutes(walks[0].meters);
    return summarise(rides, walks, departure, rides.at(-1).arrival + walkMinutes(walks.at(-1).meters));
}

function walkingJourney({ origin, destination, minute, arriveBy }) {
    const walk = walkBetween(origin, destination);
    const departure = walk && (arriveBy ? minute - walkMinutes(walk.meters) : minute);
    return walk && summarise([], [walk], departure, departure + walkMinutes(walk.meters));
}

/** The buses of the departures that follow the best, each searched from just after the one before. */
function followingRides(searches, best, weigh) {
    const following = [];
    let guess = { minutes: best.minutes + GAIN_PER_BUS + LIKELY_EXTRA_MINUTES, buses: ROUTE.maxBuses };
    for (let after = best.spare + 1; following.length < ROUTE.results - 1;) {
        const found = searches.soonest({ after, weigh, gainPerBus: GAIN_PER_BUS, guess }).at(-1);
        if (!found) {
            break;
        }
        const { rides, spare } = searches.tighten(found);
        following.push(rides);
        after += spare + 1;
        guess = { minutes: found.minutes + LIKELY_EXTRA_MINUTES, buses: found.buses };
    }
    return following;
}

/**
 * Every journey worth considering for `{origin, destination, minute, arriveBy, timing}`. They always include the best:
 * the earliest arrival, or the latest departure, with the fewest buses that achieve it.
 */
export function findJourneys(network, request) {
    const { horizon = ROUTE.horizonMinutes } = request;
    const searches = new Searches(network, request);
    const walking = walkingJourney(request);

    const soonest = searches.soonest({ exact: true });
    if (soonest.length === 0) {
        return { journeys: walking ? [walking] : [], mayConnect: searches.mayConnect() };
    }
    const tight = soonest.map(found => searches.tighten(found));
    const fewer = searches.isLarge
        ? searches.soonest({ exact: true, maxBuses: soonest[0].buses - 1, guess: { minutes: Infinity } })
        : [];
    const fewerRides = fewer.map(found => searches.tighten(found).rides);
    const fewestBuses = (fewer[0] ?? soonest[0]).buses;
    const leastWalking = {
        weigh: nearestOnly,
        maxBuses: fewestBuses,
        maxTransferMinutes: ROUTE.transferMinutes
    };
    const others = [
        ...tight.map(({ rides }) => rides),
        ...fewerRides,
        ...(fewestBuses === 1
            ? directRides(network, searches)
            : searches.soonest(leastWalking).map(found => searches.tighten(found).rides)),
        // Between ends this close, a bus that is a walk away is no use.
        ...followingRides(
            searches,
            { minutes: soonest.at(-1).minutes, spare: tight.at(-1).spare },
            walking ? nearestOnly : unhurried
        )
    ];
    const busesOf = rides => rides.map(ride => `${ride.trip} ${ride.day}`).join();
    const journeys = [
        journeyOf(network, tight.at(-1).rides, request, soonest.at(-1).minutes),
        ...uniqueBy(others, busesOf).map(rides => journeyOf(network, rides, request, horizon)),
        ...(walking ? [walking] : [])
    ];
    return { journeys: uniqueBy(journeys, journey => journey.key), mayConnect: true };
}
