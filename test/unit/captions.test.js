import assert from 'node:assert/strict';
import { test } from 'node:test';

import { withCaptions } from '../../includes/map/Markers.js';

const REGION = { latitude: 0, longitude: 0, latitudeDelta: 0.4, longitudeDelta: 0.4 };
const SIZE = { width: 400, height: 400 };

/** A marker so many pixels right of and above the middle. */
const marker = (kind, label, right, up) => ({ kind, label, lon: right / 1000, lat: up / 1000 });

test("a stop's caption moves up where a bus on each side would cover its time", () => {
    const markers = [marker('place', '8:38 本町', 0, 0), marker('bus', '1', 35, -10), marker('bus', '2', -35, -10)];
    assert.deepEqual(withCaptions(markers, REGION, SIZE)[0].caption, { text: '8:38 本町', side: 'right', drop: -18 });
});
