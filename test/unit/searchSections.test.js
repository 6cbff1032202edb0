import assert from 'node:assert/strict';
import { test } from 'node:test';

import { mixedSections, stopSections } from '../../includes/search/Sections.js';
import { distanceLabel } from '../../includes/search/StopWords.js';

const stop = (name, rest) => ({ name, match: 'name', isExact: false, landmarkMeters: null, ...rest });
const outline = sections =>
    sections.map(
        ({ title = '', stops = [], places = [], hasMore }) =>
            `${title}: ${[...stops.map(each => each.name), ...places.map(each => each.label)]}${hasMore ? '…' : ''}`
    );

test('the stops around a landmark go under its name, nearest first, also those that matched by name', () => {
    const stops = [
        stop('病院前', { landmarkMeters: 220 }),
        stop('青葉台', { match: 'similar' }),
        stop('柳橋', { match: 'landmark', landmarkMeters: 90 })
    ];
    assert.deepEqual(outline(stopSections({ stops, landmark: { name: '青葉病院', area: 'みなと市' } })), [
        '青葉病院の近くのバス停: 柳橋,病院前',
        'もしかして: 青葉台'
    ]);
});

test('in one box a few stops lead, unless only a place has the whole name', () => {
    const answer = { stops: ['A', 'B', 'C', 'D'].map(name => stop(name)) };
    const places = isExact => [{ label: 'P', isExact }, { label: 'Q' }];
    assert.deepEqual(outline(mixedSections(answer, places(false))), [': ', 'バス停: A,B,C…', '駅・施設・住所: P,Q']);
    assert.deepEqual(outline(mixedSections(answer, places(true))), [': P', 'バス停: A,B,C…', '駅・施設・住所: Q']);
    assert.deepEqual(outline(mixedSections(answer, [])), [': A,B,C,D']);
});

test("among places, a stop's distance from a landmark still stands under that landmark's name", () => {
    const answer = {
        stops: [stop('病院前', { landmarkMeters: 220 })],
        landmark: { name: '青葉病院', area: 'みなと市' }
    };
    assert.deepEqual(outline(mixedSections(answer, [{ label: '青葉病院', isExact: true }])), [
        '駅・施設・住所: 青葉病院',
        '青葉病院の近くのバス停: 病院前'
    ]);
});

test('distances are rounded as people say them', () => {
    assert.deepEqual([0, 124, 996, 1240, 9960, 35_400].map(distanceLabel), [
        '10m',
        '120m',
        '1.0km',
        '1.2km',
        '10km',
        '35km'
    ]);
});
