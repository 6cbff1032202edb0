import { DAY_TYPES, daysFrom, nextDayOfType } from '../../common/Days.js';
import { PLAN_LIMITS } from '../../common/Limits.js';
import { ensure, groupBy, unique } from '../../common/Lists.js';
import { dateOfDay, DAY_MINUTES } from '../../common/Time.js';

/** Today and the days after it that a free rider may see. */
export const comingDays = today => daysFrom(today, PLAN_LIMITS.free.daysAhead + 1);

const withText = table => ({ table, text: JSON.stringify(table) });

/**
 * Days of departures packed small: each bus is a minute and the number of its sign, and like days share one table.
 * `days` is a ServiceDays. `describe(departure)` gives a sign, which is whatever is to be said of a bus besides its
 * time. It is asked once for all the departures of a call that have the same `keyOf(departure)`. With
 * `rideMinutesOf(departure)`, a table also lists how long each ride takes, which differs too often to be in a sign.
 */
export class DayTables {
    #signs = new Map();
    #signNumbers = new Map();

    constructor(days, { describe, keyOf = departure => departure.trip, rideMinutesOf }) {
        Object.assign(this, { days, describe, keyOf, rideMinutesOf });
    }

    #signNumber(departure) {
        const known = ensure(this.#signNumbers, departure.boardCall, () => new Map());
        return ensure(known, this.keyOf(departure), () => {
            // A sign serves many days, so their tables say which of them are assumed.
            const sign = Object.assign(this.describe(departure), { assumedHoliday: undefined });
            return ensure(this.#signs, JSON.stringify(sign), () => ({ sign, number: this.#signs.size })).number;
        });
    }

    /** `minutes` count from the day's midnight. */
    #tableOn(day) {
        const rows = this.days
            .departuresOn(day)
            .map(departure => ({
                departure,
                minute: departure.minute - day * DAY_MINUTES,
                sign: this.#signNumber(departure)
            }))
            .sort((a, b) => a.minute - b.minute || a.sign - b.sign);
        return {
            minutes: rows.map(row => row.minute),
            signs: rows.map(row => row.sign),
            rideMinutes: this.rideMinutesOf && rows.map(row => this.rideMinutesOf(row.departure))
        };
    }

    /** `{tables, signs}` for these days. */
    pack(dayList) {
        const { days } = this;
        const tables = new Map();
        const dated = unique(dayList).map(day => {
            const { table, text } = ensure(tables, days.firstLike(day), () => withText(this.#tableOn(day)));
            return { day, table, text, published: days.isPublished(day) };
        });
        return {
            tables: [...groupBy(dated, ({ text, published }) => text + published).values()].map(alike => {
                const datesWhere = test => alike.filter(({ day }) => test(day)).map(({ day }) => dateOfDay(day));
                return {
                    validOn: datesWhere(() => true),
                    specialOn: datesWhere(day => days.isSpecial(day)),
                    assumedOn: datesWhere(day => days.isAssumedHoliday(day)),
                    published: alike[0].published,
                    ...alike[0].table
                };
            }),
            signs: [...this.#signs.values()].map(({ sign }) => sign)
        };
    }

    /** The coming week, the next day of each type, the next day with a bus, and any `otherDays`. */
    packWeek(today, otherDays = []) {
        return this.pack([
            ...comingDays(today),
            ...DAY_TYPES.map(type => nextDayOfType(type, today)),
            this.days.nextAfter(today) ?? today,
            ...otherDays
        ]);
    }
}
