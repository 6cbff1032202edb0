// What a rider may do at one call of a bus.
export const BOARD = 1;
export const ALIGHT = 2;
export const BOOK_TO_BOARD = 4;
export const BOOK_TO_ALIGHT = 8;

/** A rider can board here and alight later on the same trip, so timetables list the call. */
export const DEPARTURE = 16;
