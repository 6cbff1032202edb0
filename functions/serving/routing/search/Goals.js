import { NEVER } from '../model/Directions.js';
import { endTimeOf } from '../model/Routes.js';

// A goal says which routes a search is after. A route's *cost* is its fare plus what the goal charges, in yen:
//
//   perMinute      for each minute from the asked time to the route's far end
//   perBus         for each bus boarded
//   perWalkMinute  for each minute on foot
//
// Only routes that end soon enough are weighed at all:
//
//   slackMinutes   how much later than the soonest route they may end
//   minutesPerBus  how much less slack each further bus leaves, and how much more each bus fewer gives
//
// The search returns the route of least cost, and those that start later and cost at most `slackYen` more.

/** The soonest route, with the fewest buses that achieve it. Walking and fares only break ties. */
export const SOONEST = {
    perMinute: 500_000,
    perBus: 100_000,
    perWalkMinute: 50,
    slackMinutes: 0,
    minutesPerBus: 1 / 16,
    slackYen: 100
};

/** What most riders would take: a change of bus has to save 8 minutes besides its fare, and a minute's walk two. */
const SENSIBLE = { perMinute: 25, perBus: 200, perWalkMinute: 50, slackMinutes: 15, minutesPerBus: 16, slackYen: 375 };

/** For a rider who would wait an hour to save ¥120. Each search sets its own slack. */
const THRIFTY = { perMinute: 2, perBus: 50, perWalkMinute: 20, minutesPerBus: 12, slackYen: 0 };

const LESS_WALKING = {
    sensible: { ...SENSIBLE, perWalkMinute: 200, slackMinutes: 25 },
    thrifty: { ...THRIFTY, perWalkMinute: 80 }
};

/** The goals `{sensible, thrifty}` of a rider with these preferences. */
export const goalsFor = ({ lessWalking }) => (lessWalking ? LESS_WALKING : { sensible: SENSIBLE, thrifty: THRIFTY });

/** A goal with other `slackMinutes`. Unlike a spread, this keeps all goals of one shape. */
export const withSlack = ({ perMinute, perBus, perWalkMinute, minutesPerBus, slackYen }, slackMinutes) => ({
    perMinute,
    perBus,
    perWalkMinute,
    slackMinutes,
    minutesPerBus,
    slackYen
});

export const costOf = (route, goal, { direction, minute }) =>
    goal.perMinute * (endTimeOf(route, direction) - direction.sign * minute) +
    goal.perBus * route.buses +
    goal.perWalkMinute * route.walkMinutes +
    route.comparedYen;

/** The time by which a route with this many buses must end, given the soonest `endTimes` by number of buses. */
export function deadlineOf(goal, endTimes, buses) {
    let soonest = NEVER;
    for (let itsBuses = 0; itsBuses < endTimes.length; itsBuses++) {
        soonest = Math.min(soonest, endTimes[itsBuses] + goal.minutesPerBus * (itsBuses - buses));
    }
    return Math.floor(soonest + goal.slackMinutes);
}
