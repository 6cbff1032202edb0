import { weekdayOf } from '../../common/Time.js';
import { runsByWeekday } from '../../network/ServiceCalendar.js';
import { packService } from './Calendars.js';
import { FareTableBuilder } from './FareTableBuilder.js';
import { HOLIDAYS } from './Holidays.js';
import { plainNote } from './names/PlainText.js';
import { SUNDAY } from './ServiceGroup.js';
import { packTransfers } from './tables/Transfers.js';

/** Format 1 marked a service that keeps Sunday's days on every holiday for which it has no exception. */
function upgradeService({ followsHolidays, added, removed, dayShift, ...weekly }) {
    const exceptions = new Map([...added.map(day => [day, true]), ...removed.map(day => [day, false])]);
    const assumed = HOLIDAYS.filter(day => followsHolidays && !exceptions.has(day))
        .map(day => [day, runsByWeekday(weekly, day, SUNDAY)])
        .filter(([day, runs]) => runs !== runsByWeekday(weekly, day, weekdayOf(day)));
    return { ...packService({ ...weekly, exceptions }, new Map(assumed)), dayShift };
}

function upgradeSchedule({ callFastestHop, ...schedule }) {
    const none = column => new Int32Array(column.length);
    return {
        ...schedule,
        operators: schedule.operators.map(operator => ({ ...operator, key: '', phone: null, fareUrl: null })),
        lines: schedule.lines.map(line => ({ ...line, area: '', idParts: [] })),
        services: schedule.services.map(upgradeService),
        poles: schedule.poles.map(pole => ({ ...pole, english: '' })),
        transfers: packTransfers([], { buses: [], poleIndexes: new Map() }),
        texts: schedule.texts.map(plainNote),
        bookings: [null],
        patternBooking: none(schedule.patternLine),
        callNote: none(schedule.callPole),
        tripShortName: none(schedule.tripStart)
    };
}

/** Format 1 kept neither the rules with contains_id nor the zones of a Stop's other poles. */
const upgradeFares = fares => ({
    ...fares,
    rules: { ...new FareTableBuilder(0).build(), ...fares.rules },
    callStop: new Int32Array(fares.callZone.length),
    stopZoneStarts: Int32Array.of(0, 0),
    stopZones: new Int32Array()
});

const upgradeIds = ids => ({ ...ids, tripDirections: new Int8Array(ids.tripIds.length).fill(-1) });

/** Turns the parts of a format-1 edition, whose zip was not kept, into today's, with the same times, fares and ids. */
export function upgradeEdition(parts) {
    return {
        ...parts,
        schedule: upgradeSchedule(parts.schedule),
        fares: upgradeFares(parts.fares),
        ids: upgradeIds(parts.ids)
    };
}
