import assert from 'node:assert/strict';
import { test } from 'node:test';

import { NOT_LIVE } from '../../functions/common/Buses.js';
import { dayOfDate } from '../../functions/common/Time.js';
import { busFilters } from '../../includes/approach/BusFilters.js';
import { suggestDestinations } from '../../includes/approach/Destinations.js';
import { laterBusWords, nearbyWays } from '../../includes/approach/NearbyWays.js';
import { calledOffStatus } from '../../includes/buses/BusWords.js';
import { cardRides } from '../../includes/clips/CardRides.js';
import { afterThat } from '../../includes/clips/ClipWords.js';
import { overtakenRides } from '../../includes/rides/ComingRides.js';
import { rideListOf } from '../../includes/rides/RideList.js';
import { dayMeantBy, minuteOfDayAt, timeOf } from '../../includes/rides/RideSearch.js';
import { hhmm, iso, msAt, TUESDAY } from '../support/TestBackend.js';

/** A ride written `8:00>8:20`, or a bus written `8:00`. */
function ride(text, fields) {
    const [departAt, arriveAt] = text.split('>').map(iso);
    return { ...NOT_LIVE, headsign: '県立病院', scheduledTime: departAt, departAt, arriveAt, ...fields };
}

const timesOf = buses => buses.map(bus => hhmm(bus.scheduledTime)).join(' ');

test('a time alone means the next that comes, or one that has only just gone', () => {
    const meant = (now, picked) => {
        const minute = minuteOfDayAt(msAt(picked));
        return timeOf({ minute, day: dayMeantBy(minute, msAt(now)) });
    };
    assert.equal(meant('23:50', '7:00'), iso('2026-06-03 7:00'));
    assert.equal(meant('0:30', '7:00'), iso('7:00'));
    assert.equal(meant('23:50', '0:30'), iso('2026-06-03 0:30'));
    assert.equal(meant('0:30', '23:45'), iso('2026-06-01 23:45'));
    assert.equal(meant('8:10', '8:00'), iso('8:00'));
    assert.equal(meant('4:10', '3:30'), iso('2026-06-03 3:30'));
});

test('a list opens on the bus that matters', () => {
    const all = ['4:17>4:30', '9:00>9:20', '9:35>9:55', '17:50>18:10', '18:05>18:25'].map(text => ride(text));
    const answer = { date: TUESDAY, connected: true, published: true, rideCount: all.length };
    function listed(mode, minute, now) {
        const { earlier, rides, reason } = rideListOf(
            answer,
            all,
            { mode, minute, day: dayOfDate(TUESDAY) },
            msAt(now)
        );
        return reason ?? `${earlier.length}: ${timesOf(rides)}`;
    }
    assert.equal(listed('allDay', null, '18:00'), '3: 17:50 18:05');
    assert.equal(listed('allDay', null, '2026-06-01 18:00'), '0: 4:17 9:00 9:35 17:50 18:05');
    assert.equal(listed('arrival', 600, '8:00'), '0: 9:35 9:00 4:17');
    assert.equal(listed('departure', 541, '8:00'), '0: 9:35 17:50 18:05');
    assert.equal(listed('arrival', 260, '4:00'), 'noEarlier');
    assert.equal(listed('departure', null, '18:06'), 'ended');
});

test("a pair's card calls a ride the day's last only if every line has a timetable", () => {
    const coming = { state: 'running', rides: [ride('18:05>18:25')] };
    const endingIf = published => cardRides(coming, { date: TUESDAY, published }, dayOfDate(TUESDAY)).ending;
    assert.deepEqual([true, false].map(endingIf), ['last', 'lastKnown']);
});

test('a ride is overtaken when a later one that runs gets there clearly sooner', () => {
    const rides = [ride('8:00>8:43'), ride('8:05>8:22'), ride('8:07>8:12', { status: 'cancelled' }), ride('8:10>8:20')];
    assert.equal(timesOf([...overtakenRides(rides)]), '8:00');
});

test('a nearby card leads with the soonest way, and names the first bus that a walk catches', () => {
    const north = [ride('11:20'), ride('15:08')];
    const south = [ride('8:48'), ride('8:50', { status: 'cancelled' }), ride('8:53')];
    const [first, second] = nearbyWays([north, south], 2, msAt('8:47'));
    assert.equal(timesOf([first.bus, first.reachable, second.bus, second.afterGap]), '8:48 8:53 11:20 15:08');
    assert.equal(second.reachable, undefined);
    assert.equal(calledOffStatus(first.calledOff).label, '8:50発 県立病院 行は運休');
    assert.deepEqual(
        nearbyWays([south, north], 2, msAt('9:00')).map(way => way.bus),
        [north[0], undefined]
    );
});

test("after the day's last bus, a nearby card names the day of the next", () => {
    const wordsAt = (now, ...times) => {
        const [way] = nearbyWays([times.map(time => ride(time))], 5, msAt(now));
        const { gap, hint } = laterBusWords(way, msAt(now));
        return gap ?? hint.join('');
    };
    assert.equal(wordsAt('19:38', '19:40', '20:10'), '歩いて間に合うのは 20:10発');
    assert.equal(wordsAt('19:38', '19:40', '2026-06-03 20:10'), '歩いて間に合うのは 明日20:10発');
    assert.equal(wordsAt('19:00', '19:40', '2026-06-06 10:20'), 'このあとは 6月6日(土)10:20');
    assert.equal(wordsAt('23:50', '2026-06-03 0:20', '2026-06-03 6:00'), 'このあとは 明日6:00');
    assert.equal(wordsAt('2026-06-03 0:05', '2026-06-03 0:20', '2026-06-03 6:00'), 'このあとは 6:00');
});

test('destinations put recent ones first, and are found by their reading', () => {
    const stops = [
        ['市役所前', 'しやくしょまえ'],
        ['中央公園', 'ちゅうおうこうえん'],
        ['港公園', 'みなとこうえん']
    ].map(([name, reading], at) => ({ id: `s${at}-qrc-2yhw`, name, reading }));
    const elsewhere = { id: 'x-qrc-2yhw', name: '桜台' };
    const namesFor = text => suggestDestinations(stops, [elsewhere, stops[2]], text).map(stop => stop.name);
    assert.deepEqual(namesFor(''), ['港公園', '市役所前', '中央公園']);
    assert.deepEqual(namesFor('ちゅうおう'), ['中央公園']);
});

test('poles filter in order of number, and an unnumbered one by where its buses go', () => {
    const buses = [{ pole: null, poleToward: '桜台' }, { pole: '10番のりば' }, { pole: '2番のりば' }];
    const labels = busFilters(buses, [], null).map(filter => filter.label);
    assert.deepEqual(labels, ['すべて', '2番のりば', '10番のりば', '桜台 方面のりば']);
});

test("a line's card names the next two buses and the last, with a destination that differs", () => {
    const buses = [ride('9:00'), ride('9:12', { headsign: '大学前' }), ride('9:30')];
    assert.equal(afterThat(buses), '次発 9:12（大学前 行）・最終 9:30');
    assert.equal(
        afterThat([...buses, ride('10:00'), ride('19:40')]),
        '次発 9:12（大学前 行）・次々発 9:30・最終 19:40'
    );
    assert.equal(afterThat([buses[0]]), '最終便');
});
