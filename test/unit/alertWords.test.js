import assert from 'node:assert/strict';
import { test } from 'node:test';

import { Alert } from '../../functions/common/schemas/Buses.js';
import { alertsBeside, alertsOfBus, areAlertsCurrent, headlineOf } from '../../includes/live/Alerts.js';
import { iso, msAt, scheduled } from '../support/LiveBuses.js';

const LINES = ['1', '2'].map(id => ({ id, shortName: id }));
const alert = fields => Alert.parse({ id: 'a', title: '迂回', text: '本文', url: null, lineIds: ['1'], ...fields });
const ON_BUSES = alert({ scope: 'bus', title: 'お知らせ（交通）', busTimes: [iso('9:02'), iso('9:12')] });

test('an alert says which lines and buses it is about, unless it stands beside its one bus', () => {
    const bus = { ...scheduled(), alertIds: ['a'] };
    const alerts = [alert({}), alert({ scope: 'line' }), alert({ scope: 'stop', lineIds: ['1', '2'] }), ON_BUSES];
    assert.deepEqual(
        alerts.map(each => headlineOf(each, LINES)),
        ['迂回', '1：迂回', '迂回 本文', '1 9:02発ほか：本文']
    );
    assert.equal(headlineOf(alertsBeside([ON_BUSES], [bus])[0], []), '9:12発：本文');
    assert.equal(headlineOf(alertsOfBus([ON_BUSES], bus)[0], []), '本文');
    assert.deepEqual(alertsBeside(alerts, [scheduled()]), alerts.slice(0, 3));
});

test('an alert about a line that is not on the screen does not pass for one about the stop', () => {
    assert.equal(headlineOf(alert({ scope: 'line', lineIds: ['3'] }), LINES), '一部の系統：迂回');
});

test("an old answer's alerts are not shown", () => {
    assert.deepEqual(
        ['9:10', '12:00'].map(now => areAlertsCurrent(iso('9:00'), msAt(now))),
        [true, false]
    );
});
