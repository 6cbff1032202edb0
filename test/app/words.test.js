import { mainRide } from '../../includes/highway/Coaches.js';
import { brightened } from '../../includes/LineColors.js';
import { afterThat, busStatuses, spokenCountdown, spokenStatuses } from '../../includes/live/BusStatus.js';
import { towardLabel } from '../../includes/text/LineWords.js';
import { at, BUS } from './Fixtures.js';

const iso = time => `2026-06-02T${time}:00+09:00`;
const busAt = (time, headsign = BUS.headsign) => ({ ...BUS, scheduledTime: iso(time), headsign });

test.each([
    [['県立病院'], '県立病院 方面'],
    [['県立病院', '大学前方面', '桜台'], '県立病院・大学前 方面ほか'],
    [['右回り'], '右回り'],
    [['県立病院', '右回り'], '県立病院 方面／右回り']
])('buses for %j are headed %s', (headsigns, heading) => {
    expect(towardLabel(headsigns)).toBe(heading);
});

test.each([
    ['01 23:00', '明日9:00'],
    ['02 07:20', '9:00'],
    ['02 07:21', 'あと99分'],
    ['02 09:00', 'まもなく到着'],
    ['02 09:01', '']
])('at %s the 9:00 bus counts down as "%s"', (now, words) => {
    expect(spokenCountdown(BUS, at(now))).toBe(words);
});

test("a card's later buses name a destination that differs, and the last says so", () => {
    const buses = [busAt('09:00'), busAt('09:12', '大学前'), busAt('09:30')];
    expect(afterThat(buses)).toBe('次発 9:12（大学前 行）・最終 9:30');
    expect(afterThat([...buses, busAt('10:00')])).toBe('次発 9:12（大学前 行）・次々発 9:30');
    expect(afterThat([buses[0]])).toBe('最終便');
});

test("a late bus gives its forecast beside the timetable's time", () => {
    const late = { ...BUS, status: 'running', realtimeTime: iso('09:18'), approach: { stopsAway: 6 } };
    expect(spokenStatuses(busStatuses(late, { showsForecast: true }))).toBe('6個前、約18分遅れ、9:18発の見込み');
});

test("a coach's fare is that between the two stops that its card names", () => {
    const call = (time, lowestFareYen, fareYen = lowestFareYen) => ({ time: iso(time), lowestFareYen, fareYen });
    const fareOf = (boarding, ...alightings) =>
        mainRide({ departAt: boarding.time, arriveAt: iso('10:00'), boardings: [boarding], alightings });
    expect(fareOf(call('09:00', 1720, 2070), call('10:00', 1720), call('10:20', 2070))).toMatchObject({
        lowestFareYen: 1720,
        fareYen: 1720
    });
    expect(fareOf(call('09:00', null), call('10:00', 1720), call('10:20', null)).fareYen).toBe(1720);
    expect(fareOf(call('09:00', null), call('10:00', null), call('10:20', 2070)).fareYen).toBeNull();
});

test('a deep line colour is brightened for a dark map, and a light one is left alone', () => {
    expect(['#000080', '#FFD08A'].map(brightened)).toEqual(['#6666b3', '#FFD08A']);
});
