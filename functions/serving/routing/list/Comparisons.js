import { endTimeOf, priceOf, startTimeOf, transferCountOf } from '../model/Routes.js';

// Each rule here is a reason why nobody would take route `b` when they can see route `a`.

const isNoWorse = (a, b) =>
    a.departure >= b.departure &&
    a.arrival <= b.arrival &&
    transferCountOf(a) <= transferCountOf(b) &&
    a.walkMinutes <= b.walkMinutes &&
    priceOf(a) <= priceOf(b);

/** This much more walking is not worth so few minutes or yen. */
const LONG_WALK = { extraMinutes: 6, gainMinutes: 5, savingYen: 100 };

export const walksForLittle = (a, b, direction) =>
    b.walkMinutes - a.walkMinutes >= LONG_WALK.extraMinutes &&
    a.buses <= b.buses &&
    startTimeOf(a, direction) >= startTimeOf(b, direction) &&
    endTimeOf(a, direction) - endTimeOf(b, direction) <= LONG_WALK.gainMinutes &&
    (a.fareYen ?? 0) - priceOf(b) <= LONG_WALK.savingYen;

/** One more bus and its fare are not worth this few minutes gained at either end, or this few less on foot. */
const FEW_MINUTES = 5;

/** Nor are they worth this many, where the extra bus only chases one that the rider could have boarded. */
const CHASE_MINUTES = 20;

const ridesAllRunsOf = (b, a) =>
    a.rides.every(ride => b.rides.some(({ trip, day }) => trip === ride.trip && day === ride.day));

const changesForLittle = (a, b) =>
    a.buses < b.buses &&
    b.departure - a.departure <= (ridesAllRunsOf(b, a) ? CHASE_MINUTES : FEW_MINUTES) &&
    a.arrival - b.arrival <= FEW_MINUTES &&
    a.walkMinutes - b.walkMinutes <= FEW_MINUTES &&
    a.comparedYen <= b.comparedYen;

/** `b` only fills a gap in the timetable by going far round: more buses, and half as much time and money again. */
const isDetour = (a, b) =>
    a.buses < b.buses &&
    a.walkMinutes - b.walkMinutes <= FEW_MINUTES &&
    b.arrival - b.departure >= 1.5 * (a.arrival - a.departure) &&
    b.comparedYen >= 1.5 * a.comparedYen;

/** Whether `a` leaves no reason to list `b`. Both go by bus. */
export const outdoes = (a, b, direction) =>
    [isNoWorse, walksForLittle, changesForLittle, isDetour].some(rule => rule(a, b, direction));
