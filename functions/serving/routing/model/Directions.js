import { ALIGHT, BOARD } from '../../../network/CallFlags.js';

// A search runs forwards from the origin or backwards from the destination, with the same code. Going backwards,
// calls are taken last to first, so a bus is *entered* where the rider alights and *left* where they board.
//
// A search's *time* is `sign * minute`. A smaller time is therefore always better, and a time of one direction is
// minus the same moment in the other. Inner loops multiply with Math.imul, which spares V8 a check for -0.

export const FORWARDS = { sign: 1, enterFlag: BOARD, leaveFlag: ALIGHT };
export const BACKWARDS = { sign: -1, enterFlag: ALIGHT, leaveFlag: BOARD };

/** A time later than any other. */
export const NEVER = 2 ** 29;

export const opposite = direction => (direction === FORWARDS ? BACKWARDS : FORWARDS);

/** Swaps a pair between the order of travel and the order in which a search meets them. */
export const inOrder = (direction, first, second) => (direction === FORWARDS ? [first, second] : [second, first]);
