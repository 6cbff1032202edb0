function upgradeSchedule(schedule) {
    const none = column => new Int32Array(column.length);
    return {
        ...schedule,
        operators: schedule.operators.map(operator => ({ ...operator, phone: null, fareUrl: null })),
        poles: schedule.poles.map(pole => ({ ...pole, english: '' })),
        bookings: [null],
        patternBooking: none(schedule.patternLine),
        callNote: none(schedule.callPole),
        tripShortName: none(schedule.tripStart)
    };
}

/** Turns the parts of a format-1 edition, whose zip was not kept, into today's, with the same times, fares and ids. */
export function upgradeEdition(parts) {
    return { ...parts, schedule: upgradeSchedule(parts.schedule) };
}
