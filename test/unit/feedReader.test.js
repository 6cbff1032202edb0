import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { toCsv, zipFeed } from '../../dev/GtfsZip.js';
import { compileFeed } from '../../functions/nightly/feeds/CompileFeed.js';
import { FeedError } from '../../functions/nightly/feeds/FeedError.js';
import { readSupportedFeeds } from '../../functions/nightly/list/FeedList.js';
import { damaged, SEED } from '../support/Fuzzing.js';
import { fareTables, tinyFeed } from '../support/TinyFeed.js';

const FEED = { id: 'f', name: 'テスト' };

const clean = () =>
    tinyFeed(
        [
            'R1 service=weekday: A 07:00:00, B 07:10:00, C 07:20:00',
            'R1 service=weekday: C 09:00:00, B 09:10:00, A 09:20:00'
        ],
        {
            ...fareTables('R1 A>B 200', 'R1 A>C 1200'),
            calendar_dates: [{ service_id: 'weekday', date: '20260803', exception_type: 2 }],
            transfers: [{ from_stop_id: 'C', to_stop_id: 'C', transfer_type: 2, min_transfer_time: 1800 }]
        }
    );

const compile = (tables, entry) => compileFeed(zipFeed(tables), { ...FEED, ...entry });
const eachTable = change => Object.fromEntries(Object.entries(clean()).map(([name, rows]) => change(name, rows)));
const eachText = change => eachTable((name, rows) => [name, change(toCsv(rows))]);
const causesOf = ({ omissions }) => omissions.map(({ file, cause, count }) => `${file} ${count} ${cause}`);

/** The times of each trip's calls, as `arrival/departure` in minutes where the two differ. */
function timesOf({ parts: { schedule } }) {
    const lengths = [...schedule.patternTripCounts].flatMap((trips, pattern) =>
        Array(trips).fill(schedule.patternCallCounts[pattern])
    );
    const timeAt = (trip, at) =>
        [
            ...new Set(
                ['arrivalOffsets', 'departureOffsets'].map(
                    side => schedule.tripStart[trip] + schedule[side][schedule.tripProfile[trip] + at]
                )
            )
        ].join('/');
    return lengths.map((length, trip) => Array.from({ length }, (_, at) => timeAt(trip, at)).join(' '));
}

const SAVED_AGAIN = {
    'a BOM and CRLF': eachText(text => `\uFEFF${text.replaceAll('\n', '\r\n')}\r\n`),
    'mixed line ends': eachText(text => text.replace('\n', '\r\n')),
    'blank rows and rows of commas': eachText(text => `\n${text.replaceAll('\n', '\n\n,,\n')}\n \n`),
    'padded values': eachText(text => text.replaceAll(',', ' ,\u3000')),
    'quotes round everything, with CRLF': eachText(text =>
        text
            .split('\n')
            .map(line => `"${line.replaceAll(',', '","')}"\r\n`)
            .join('')
    ),
    'a space before each quote': eachText(text =>
        text
            .split('\n')
            .map(line => `"${line.replaceAll(',', '", "')}"\n`)
            .join('')
    ),
    'trailing commas': eachText(text => text.replaceAll('\n', ',,\n')),
    'capitals in the header': eachText(text => text.replace(/.*/, header => header.toUpperCase())),
    'words in the header': eachText(text => text.replace(/.*/, header => header.replaceAll('_', ' '))),
    'a full-width currency': eachText(text => text.replaceAll('JPY', 'ＪＰＹ')),
    'columns in another order': eachTable((name, rows) => [
        name,
        rows.map(row => Object.fromEntries(Object.entries(row).reverse()))
    ]),
    "a spreadsheet's times, dates and prices": eachText(text =>
        text
            .replace(/0(\d:\d\d):00/g, '$1')
            .replace('20260803', '2026/8/3')
            .replace(',1800', ',"1,800"')
            .replace('1200,1200', '1200,"¥1,200"')
    ),
    'dates saved as decimals': eachText(text => text.replace(/2026\d{4}/g, '$&.0')),
    'unsorted stop times': { ...clean(), stop_times: clean().stop_times.toReversed() },
    'a folder, beside a Mac resource fork': {
        ...eachTable((name, rows) => [`データ/${name}.txt`, rows]),
        '__MACOSX/データ/stops.txt': 'junk'
    },
    'a stray Shift_JIS file': { ...clean(), 'readme.txt': Uint8Array.of(0x82, 0xa0, 0x82, 0xa2) },
    'no agency_id': eachTable((name, rows) => [name, rows.map(({ agency_id, ...row }) => row)])
};

for (const [name, tables] of Object.entries(SAVED_AGAIN)) {
    test(`a feed with ${name} gives the same network`, async () => {
        const [expected, actual] = await Promise.all([clean(), tables].map(each => compile(each)));
        assert.deepEqual(
            [actual.parts.schedule, actual.parts.fares, actual.omissions],
            [expected.parts.schedule, expected.parts.fares, []]
        );
    });
}

const SHIFT_JIS_AGENCY = Buffer.concat([Buffer.from('agency_name\n'), Uint8Array.of(0x83, 0x6f, 0x83, 0x58)]);

const REFUSED = {
    'Shift_JIS text': [{ agency: SHIFT_JIS_AGENCY }, /^agency\.txt: the text is not utf-8/],
    'UTF-16 text': [
        { stops: Buffer.from(`\uFEFF${toCsv(clean().stops)}`, 'utf16le') },
        /^stops\.txt: the text is not utf-8/
    ],
    semicolons: [{ stops: toCsv(clean().stops).replaceAll(',', ';') }, /^stops\.txt:1: .*comma-separated/],
    'a title above the header': [{ trips: `便の一覧\n${toCsv(clean().trips)}` }, /^trips\.txt:1: .*route_id/],
    'a quote left open': [
        { stops: toCsv(clean().stops).replace('B,B', 'B,"B') },
        /^stops\.txt:3: a quote is not closed/
    ],
    'old Mac line ends': [{ stops: toCsv(clean().stops).replaceAll('\n', '\r') }, /^stops\.txt:1: .*CR alone/],
    'a missing file': [{ stop_times: [] }, /^stop_times\.txt: the file is missing/],
    'dates that could be read two ways': [
        { calendar_dates: [{ service_id: 'weekday', date: '03/08/2026', exception_type: 2 }] },
        /^calendar_dates\.txt:2: /
    ],
    'only a tram': [{ routes: [{ route_id: 'R1', route_type: 0 }] }, /route that is not a bus/]
};

for (const [name, [tables, message]] of Object.entries(REFUSED)) {
    test(`a feed with ${name} is refused with its cause`, () =>
        assert.rejects(compile({ ...clean(), ...tables }), { name: 'FeedError', message }));
}

test('an entry can name the encoding', async () => {
    const { parts } = await compile({ ...clean(), agency: SHIFT_JIS_AGENCY }, { encoding: 'shift_jis' });
    assert.equal(parts.schedule.operators[0].name, 'バス');
});

test('a bad row costs that row or its trip, and is counted', async () => {
    const tables = tinyFeed([
        'R1: A 7:00, B 7:10, X 7:15, C 7:20',
        'R1: A 8:00, B 8時10分',
        'R1: A 9:10, B 9:00',
        'R1 service=none: A 9:00, B 9:10'
    ]);
    tables.stops.at(-1).stop_lat = 0;
    const compiled = await compile(tables);
    assert.deepEqual(timesOf(compiled), ['420 430 440']);
    assert.deepEqual(causesOf(compiled), [
        'stops.txt 1 stop without a position in Japan',
        'trips.txt 1 trip of an unknown service',
        'stop_times.txt 1 call at an unknown stop',
        'stop_times.txt 1 trip with an unreadable time',
        'stop_times.txt 1 trip whose times run backwards'
    ]);
});

test('stop_sequence 9 and 10 are sorted as numbers, gaps and all', async () => {
    const tables = tinyFeed(['R1: A 7:00, B 7:10, C 7:20']);
    [9, 10, 100].forEach((sequence, at) => (tables.stop_times[at].stop_sequence = sequence));
    assert.deepEqual(timesOf(await compile(tables)), ['420 430 440']);
});

test('seconds round down for departures and up for arrivals', async () => {
    assert.deepEqual(timesOf(await compile(tinyFeed(['R1: A 7:00:00, B 7:10:30, C 7:20:01']))), [
        '420 431/430 441/440'
    ]);
});

test('blank middle times are spread by distance', async () => {
    const tables = tinyFeed(['R1: A 7:00, B, C 7:20'], { at: { A: [0, 0], B: [0, 1000], C: [0, 4000] } });
    assert.deepEqual(timesOf(await compile(tables)), ['420 425 440']);
});

test('frequencies.txt gives a bus for each headway, up to but not at its end', async () => {
    const frequencies = [{ trip_id: 't1', start_time: '8:00:00', end_time: '9:00:00', headway_secs: 1200 }];
    assert.deepEqual(timesOf(await compile(tinyFeed(['R1: A 0:00, B 0:10'], { frequencies }))), [
        '480 490',
        '500 510',
        '520 530'
    ]);
});

test('calendar_dates.txt alone is a calendar', async () => {
    const { firstDay, lastDay } = await compile({
        ...clean(),
        calendar: [],
        calendar_dates: [{ service_id: 'weekday', date: '19700111', exception_type: 1 }]
    });
    assert.deepEqual([firstDay, lastDay], [10, 10]);
});

test('readings and English names come from either layout of translations.txt', async () => {
    const byName = (lang, translation) => ({ trans_id: 'A', lang, translation });
    const byField = (language, translation) => ({
        table_name: 'stops',
        field_name: 'stop_name',
        language,
        translation,
        record_id: 'A'
    });
    for (const row of [byName, byField]) {
        const translations = [row('ja-Hrkt', 'えー'), row('en-US', 'Ay'), row('ko', '에이')];
        const [{ reading, english }] = (await compile({ ...clean(), translations })).parts.schedule.poles;
        assert.deepEqual([reading, english], ['えー', 'Ay']);
    }
});

test('a name finds its reading although a Mac saved one of the files with its accents apart', async () => {
    const tables = { ...clean(), translations: [{ trans_id: '港が丘', lang: 'ja-Hrkt', translation: 'みなとがおか' }] };
    tables.stops[0].stop_name = '港が丘'.normalize('NFD');
    const [{ name, reading }] = (await compile(tables)).parts.schedule.poles;
    assert.deepEqual([name, reading], ['港が丘', 'みなとがおか']);
});

test('a service_id in calendar_dates.txt that matches nothing is reported', async () => {
    const removing = service => ({ service_id: service, date: '20260803', exception_type: 2 });
    const tables = tinyFeed(['R1: A 7:00, B 7:10', 'R1 service=lost: A 8:00, B 8:10'], {
        calendar_dates: ['daily', 'dialy', 'lost'].map(removing)
    });
    assert.deepEqual(causesOf(await compile(tables)), [
        'calendar_dates.txt 1 service_id that is in neither calendar.txt nor trips.txt',
        'calendar_dates.txt 1 service_id that only removes days and is not in calendar.txt'
    ]);
});

test('a damaged zip is refused or read rightly, and damaged text is refused or reported, never a crash', async () => {
    const expected = timesOf(await compile(clean()));
    const outcomeOf = bytes =>
        compileFeed(bytes, FEED).then(timesOf, error =>
            assert(error instanceof FeedError && !/undefined/.test(error.message), error.stack)
        );
    await fc.assert(
        fc.asyncProperty(damaged(zipFeed(clean())), async bytes =>
            assert.deepEqual((await outcomeOf(bytes)) ?? expected, expected)
        ),
        { seed: SEED, numRuns: 200 }
    );
    const withDamagedTable = fc
        .constantFrom(...Object.entries(clean()))
        .chain(([name, rows]) => damaged(Buffer.from(toCsv(rows))).map(bytes => ({ ...clean(), [name]: bytes })));
    await fc.assert(
        fc.asyncProperty(withDamagedTable, async tables =>
            assert.doesNotMatch(String(await outcomeOf(zipFeed(tables))), /NaN/)
        ),
        { seed: SEED, numRuns: 400 }
    );
});

test('the list of supported feeds is valid, and lists no URL twice', () => {
    const feeds = readSupportedFeeds();
    assert.equal(new Set(feeds.map(feed => feed.static)).size, feeds.length);
});
