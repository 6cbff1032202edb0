import AsyncStorage from '@react-native-async-storage/async-storage';

import { range, sumOf } from '../../functions/common/Lists.js';
import { WeekAnswer } from '../../functions/common/schemas/Timetables.js';
import { ClipName, createClips } from '../../includes/clips/Clips.js';
import { savedPairs, savedStops } from '../../includes/offline/SavedStops.js';
import { CACHE_BYTES, createOfflineCache } from '../../includes/offline/OfflineCache.js';
import { createEntitlement } from '../../includes/premium/Entitlement.js';
import { ridesRequest } from '../../includes/rides/RideRequests.js';
import { createPreferences } from '../../includes/stores/Preferences.js';
import { at, clockAt, STOP, weekOf } from './Fixtures.js';

const timetable = number => ({
    stopId: STOP.id,
    stopName: STOP.name,
    directions: { [`line${number}`]: ['north'] },
    headsign: null
});
const itemsOf = list => list.getState().items;

async function loaded(store) {
    await store.load();
    return store;
}

const openClips = (storage = AsyncStorage) => loaded(createClips({ storage, clock: clockAt('02 08:00') }));
const openCache = (time, pinned = []) =>
    loaded(createOfflineCache({ storage: AsyncStorage, clock: clockAt(time), pinnedKeys: () => pinned }));
const addMany = (clips, numbers, isPremium) =>
    Promise.all(numbers.map(number => clips.add(timetable(number), isPremium)));

test('what the first release stored opens whole', async () => {
    const clip = {
        id: '1',
        name: '通勤',
        stopId: STOP.id,
        stopName: 'みなと駅前',
        lineIds: ['a'],
        directions: { a: ['b'] },
        headsign: '県立病院 方面',
        position: 0,
        createdAt: '2026-06-02T08:00:00+09:00'
    };
    const home = { kind: 'home', label: '本町一丁目', lat: 34.68, lon: 138.02, stopId: null };
    await AsyncStorage.multiSet(
        Object.entries({ clips: clip, places: home, theme: 'dark' }).map(([name, item]) => [
            `sorobus.${name}`,
            `{"version":1,"item":${JSON.stringify(item)}}`
        ])
    );
    const { userPlaces, theme } = createPreferences(AsyncStorage);
    expect([await openClips(), await loaded(userPlaces), await loaded(theme)].map(itemsOf)).toEqual([
        [clip],
        [home],
        ['dark']
    ]);
});

test('a free rider keeps 3 clips, and the same one twice adds nothing', async () => {
    expect(await addMany(await openClips(), [1, 1, 2, 3, 4, 1], false)).toEqual([
        'added',
        'duplicate',
        'added',
        'added',
        'full',
        'duplicate'
    ]);
    expect(itemsOf(await openClips())).toHaveLength(3);
});

test('a pair of stops counts toward the limit, and is renamed, turned, moved and deleted like any clip', async () => {
    const pair = { stopId: STOP.id, stopName: STOP.name, toStopId: 'def-qrd-2yhw', toStopName: '中央公園' };
    const clips = await openClips();
    await addMany(clips, [1, 2], false);
    expect(
        await Promise.all([pair, pair, { ...pair, toStopId: 'ghi-qrd-2yhw' }].map(each => clips.add(each, false)))
    ).toEqual(['added', 'duplicate', 'full']);
    const [first, second, { id }] = itemsOf(clips);
    await clips.rename(id, '通勤');
    await clips.reverse(id, '2026-06-02');
    await clips.reorder([id, first.id, second.id]);
    expect(itemsOf(await openClips())[0]).toMatchObject({
        ...pair,
        name: '通勤',
        reversedOn: '2026-06-02',
        position: 0
    });
    await clips.remove(id);
    expect(itemsOf(await openClips())).toEqual([first, second]);
});

test('every stop and pair that was viewed in 7 days can be found again', async () => {
    const stops = range(0, 12).map(number => ({ ...STOP, id: `s${number}-qrc-2yhw`, name: `バス停${number}` }));
    const [from, to, ...viewed] = stops;
    const cache = await openCache('02 08:00');
    await Promise.all(viewed.map(stop => cache.write(`approach.${stop.id}`, { stop })));
    await cache.write(ridesRequest({ from, to }).at(-1).cacheKey, { from, to });
    const later = await openCache('09 08:00');
    expect(savedStops(later)).toEqual([...viewed, from, to]);
    expect(savedPairs(later)).toEqual([{ from, to }]);
    expect(savedStops(await openCache('10 08:00'))).toEqual([]);
});

test('after a lapse with 20 clips all stay, and none is added until fewer than 3 are left', async () => {
    const clips = await openClips();
    expect((await addMany(clips, range(0, 21), true)).at(-1)).toBe('full');
    expect(await clips.add(timetable(99), false)).toBe('full');
    expect(itemsOf(await openClips())).toHaveLength(20);
    await Promise.all(
        itemsOf(clips)
            .slice(3)
            .map(clip => clips.remove(clip.id))
    );
    expect(await clips.add(timetable(99), false)).toBe('full');
    await clips.remove(itemsOf(clips)[0].id);
    expect(await clips.add(timetable(99), false)).toBe('added');
    expect(itemsOf(clips).map(clip => clip.position)).toEqual([0, 1, 2]);
});

test('a name has 1 to 30 characters as a reader counts them', () => {
    const names = ['', ' \u3000', '通', '👨‍👩‍👧'.repeat(30), '𠮷'.repeat(30), 'あ'.repeat(31)];
    expect(names.map(name => ClipName.safeParse(name).success)).toEqual([false, false, true, true, true, false]);
});

test("a damaged entry, or a later release's, costs no other and is kept", async () => {
    await addMany(await openClips(), [1, 2], true);
    const [first, second] = (await AsyncStorage.getItem('sorobus.clips')).split('\n');
    const foreign = [first.slice(0, 40), '{"version":2,"item":{}}'];
    await AsyncStorage.setItem('sorobus.clips', [...foreign, second].join('\n'));
    await addMany(await openClips(), [3], true);
    expect(itemsOf(await openClips()).map(clip => clip.lineIds[0])).toEqual(['line2', 'line3']);
    expect((await AsyncStorage.getItem('sorobus.clips')).split('\n')).toEqual(expect.arrayContaining(foreign));
});

test.each(['getItem', 'setItem'])('when %s fails, adding fails and nothing is overwritten', async method => {
    await addMany(await openClips(), [1], true);
    const storage = { ...AsyncStorage, [method]: () => Promise.reject(new Error('disk')) };
    const clips = await openClips(storage);
    await expect(clips.add(timetable(2), true)).rejects.toThrow('disk');
    storage[method] = AsyncStorage[method];
    await clips.add(timetable(3), true);
    expect(itemsOf(clips).map(clip => clip.lineIds[0])).toEqual(['line1', 'line3']);
});

test('a cached timetable is served for 7 days and not on the 8th, and clearing it spares the clips', async () => {
    const week = weekOf({ '02': [480] });
    await addMany(await openClips(), [1], true);
    await (await openCache('02 08:00')).write('week', week);
    expect((await openCache('09 08:00')).read('week', WeekAnswer).answer).toMatchObject(week);
    const cache = await openCache('10 08:00');
    expect(cache.read('week', WeekAnswer)).toBeUndefined();
    await cache.write('week', week);
    await cache.clear();
    expect(await AsyncStorage.getAllKeys()).toEqual(['sorobus.clips']);
});

test('twenty six-line clips of busy lines fit, and unclipped timetables go first, oldest first', async () => {
    const everyFiveMinutes = range(0, 220).map(bus => 330 + bus * 5);
    const week = weekOf({ '02 03 04 05 08 09': everyFiveMinutes, '06': everyFiveMinutes, '07': everyFiveMinutes });
    const [clipped, others] = [120, 600].map(count => range(0, count).map(number => `${count}.${number}`));
    const cache = await openCache('02 08:00', clipped);
    for (const key of [...clipped, ...others]) {
        await cache.write(key, week);
    }
    const isKept = key => Boolean(cache.read(key, WeekAnswer));
    expect([clipped.every(isKept), isKept(others[0]), isKept(others.at(-1))]).toEqual([true, false, true]);
    const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(sumOf(stored.flat(), text => Buffer.byteLength(text))).toBeLessThan(CACHE_BYTES);
});

test('premium holds offline until it runs out', async () => {
    const clock = clockAt('02 08:00');
    const open = entitlement => loaded(createEntitlement({ storage: AsyncStorage, clock, api: { entitlement } }));
    await (
        await open(async () => ({
            premium: true,
            plan: 'monthly',
            expiresAt: '2026-06-05T00:00:00+09:00',
            inTrial: true
        }))
    ).refresh();
    const offline = await open(() => Promise.reject(new Error('offline')));
    await offline.refresh();
    expect(offline.current().premium).toBe(true);
    clock.ms = at('05 00:00');
    expect(offline.current().premium).toBe(false);
});
