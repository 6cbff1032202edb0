import { DAY_TYPES, daysFrom, nextDayOfType, timetableDayAt, timetableSpan } from '../../common/Days.js';
import { PLAN_LIMITS } from '../../common/Limits.js';
import { ensure, groupBy, unique } from '../../common/Lists.js';
import { dateOfDay, DAY_MINUTES } from '../../common/Time.js';
import { departureCallsAt } from '../stops/Directions.js';
import { presentLine } from '../stops/PresentLines.js';
import { presentStop } from '../stops/PresentStop.js';
import { presentLineAtStop } from '../stops/StopDetail.js';
import { departuresWithin, withoutCopies } from './Departures.js';
import { presentDeparture } from './PresentBoarding.js';
import { presentSign } from './PresentSign.js';
import { ServiceDays } from './ServiceDays.js';

const SIGN_SPAN = 2 ** 16;

const comingDays = first => daysFrom(first, PLAN_LIMITS.free.daysAhead + 1);

/** The timetable of some lines at one Stop. */
export class Timetable {
    #signs = new Map();
    #signNumbers = new Map();

    constructor(network, stop, lines) {
        Object.assign(this, { network, stop, lines });
        this.calls = departureCallsAt(network, stop).filter(call => lines.includes(network.lineOfCall(call)));
        this.days = new ServiceDays(network, this.calls);
    }

    #departuresOn(day) {
        return departuresWithin(this.network, this.calls, timetableSpan(day));
    }

    #signNumber(departure) {
        const byNote = ensure(this.#signNumbers, departure.boardCall, () => new Map());
        return ensure(byNote, this.network.tripNote[departure.trip], () => {
            const sign = presentSign(this.network, departure);
            const key = JSON.stringify([this.network.lineOfCall(departure.boardCall).id, sign]);
            return ensure(this.#signs, key, () => ({ sign, number: this.#signs.size })).number;
        });
    }

    /** A day as riders see it: for each bus one number that holds its minute and its sign, in order. */
    #tableOn(day) {
        const rowOf = departure => (departure.minute - day * DAY_MINUTES) * SIGN_SPAN + this.#signNumber(departure);
        return new Int32Array(this.#departuresOn(day).map(rowOf)).sort();
    }

    async presentDay(day, { liveFeeds, nowMs }) {
        const { network } = this;
        const today = timetableDayAt(nowMs);
        const view = await liveFeeds.viewOf(network, day === today ? this.lines : []);
        const table = this.#tableOn(day).join();
        const isAlike = other => this.days.isPublished(other) && this.#tableOn(other).join() === table;
        return {
            ...this.days.present(day),
            special: this.days.isSpecial(day),
            validOn: unique([...comingDays(today), day])
                .filter(isAlike)
                .map(dateOfDay)
                .sort(),
            departures: withoutCopies(network, this.#departuresOn(day)).map(each =>
                presentDeparture(network, each, view)
            ),
            lines: this.lines.map(line => presentLine(network, line))
        };
    }

    /** The coming week, the next day of each type and the next day with a bus, with like days sharing one table. */
    presentWeek(nowMs) {
        const today = timetableDayAt(nowMs);
        const days = unique([
            ...comingDays(today),
            ...DAY_TYPES.map(type => nextDayOfType(type, today)),
            this.days.nextAfter(today) ?? today
        ]);
        const tables = days.map(day => ({ day, rows: [...this.#tableOn(day)], published: this.days.isPublished(day) }));
        return {
            stop: presentStop(this.network, this.stop),
            line: presentLineAtStop(this.network, this.lines[0], this.calls),
            tables: [...groupBy(tables, ({ rows, published }) => `${published} ${rows}`).values()].map(alike => ({
                validOn: alike.map(({ day }) => dateOfDay(day)),
                specialOn: alike.filter(({ day }) => this.days.isSpecial(day)).map(({ day }) => dateOfDay(day)),
                published: alike[0].published,
                minutes: alike[0].rows.map(row => Math.floor(row / SIGN_SPAN)),
                signs: alike[0].rows.map(row => row % SIGN_SPAN)
            })),
            signs: [...this.#signs.values()].map(({ sign }) => sign)
        };
    }
}
