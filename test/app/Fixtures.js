import { NOT_LIVE } from '../../functions/common/Buses.js';

/** A moment in June 2026, whose 1st is a Monday: `at('02 08:47')`. */
export const at = text => Date.parse(`2026-06-${text.replace(' ', 'T')}+09:00`);

export function clockAt(text) {
    const clock = { ms: at(text), now: () => clock.ms };
    return clock;
}

export const STOP = {
    id: 'abc-qrc-2yhw',
    name: 'みなと駅前',
    reading: null,
    lat: 34.68,
    lon: 138.02,
    municipality: null,
    operatorIds: ['o'],
    operatorNames: ['みなと交通'],
    hasRealtime: true
};

export const LINE = {
    id: 'line',
    operatorId: 'o',
    operatorName: 'みなと交通',
    shortName: '12',
    longName: '病院線',
    color: '#28559B',
    kind: 'local',
    hasRealtime: true,
    directions: [
        { id: 'north', name: '市役所前', headsigns: ['県立病院'], poles: [] },
        { id: 'south', name: '港公園', headsigns: ['西浜団地'], poles: [] }
    ]
};

const SIGN = {
    direction: 'north',
    headsign: '県立病院',
    via: null,
    pole: null,
    needsBooking: false,
    note: null
};

export const NORTHBOUND = { line: ['north'] };

export const BUS = {
    ...SIGN,
    ...NOT_LIVE,
    tripId: 't',
    lineId: 'line',
    stopId: STOP.id,
    dayType: 'weekday',
    scheduledTime: '2026-06-02T09:00:00+09:00'
};

/** A week from `{'01 03': [480]}`: days of June, and the minutes of their buses. */
export const weekOf = tables => ({
    stop: STOP,
    line: LINE,
    signs: [SIGN],
    tables: Object.entries(tables).map(([days, minutes]) => ({
        validOn: days.split(' ').map(day => `2026-06-${day}`),
        specialOn: [],
        published: true,
        minutes,
        signs: minutes.map(() => 0)
    }))
});
