import { metersApart } from '../../functions/common/Geo.js';
import { stopNamed, TERMINAL } from './Stops.js';

/** The two poles of a stop stand this far to either side of it. */
const KERB_DEGREES = 0.00005;

export const SERVICES = {
    weekday: '1111100',
    saturday: '0000010',
    holiday: '0000001',
    daily: '1111111',
    alternate: '1010100'
};

function poleOf(name, line, isReturn) {
    const stop = stopNamed(name);
    const side = name === TERMINAL ? line.pole : isReturn ? -1 : 1;
    const shifted = degrees => Number((degrees + side * KERB_DEGREES).toFixed(6));
    return {
        ...stop,
        id: `${name}_${side}`,
        lat: shifted(stop.lat),
        lon: shifted(stop.lon),
        platform: name === TERMINAL ? line.pole : ''
    };
}

/** A line in one direction: its poles, with the metres and minutes to each, and its trips. */
function courseOf(operator, line, id, isReturn) {
    const poles = (isReturn ? line.stops.toReversed() : line.stops).map(name => poleOf(name, line, isReturn));
    const speed = line.metersPerMinute ?? (operator.isCoach ? 950 : 290);
    const calls = [];
    for (const pole of poles) {
        const before = calls.at(-1) ?? { pole, meters: 0, minutes: 0 };
        const hop = metersApart(stopNamed(before.pole.name), stopNamed(pole.name));
        calls.push({
            pole,
            meters: before.meters + hop,
            minutes: before.minutes + Math.ceil(hop / speed) + (operator.isCoach && hop > 0 ? 5 : 0)
        });
    }
    const starts = (isReturn && line.returns) || line.starts;
    const trips = Object.entries(starts).flatMap(([service, times]) =>
        times.map(start => ({ id: `${id}_${service}_${start}`, service, start }))
    );
    return { id, line, isReturn, calls, trips };
}

export const coursesOf = operator =>
    operator.lines.flatMap((line, number) =>
        (line.loop ? [false] : [false, true]).map(isReturn =>
            courseOf(operator, line, `${number}${isReturn ? 'b' : 'a'}`, isReturn)
        )
    );
