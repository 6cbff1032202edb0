import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { keysOf } from '../../functions/common/matching/Keys.js';
import { matchQuality, parseQuery } from '../../functions/common/matching/Query.js';
import { packKeys } from '../../functions/search/KeyColumn.js';
import { NameSearch } from '../../functions/search/NameSearch.js';

const SEEDED = { seed: 17, numRuns: 60 };

const textOf = (pieces, minLength, maxLength) =>
    fc.array(fc.constantFrom(...pieces), { minLength, maxLength }).map(chosen => chosen.join(''));
const name = textOf('山 川 町 駅 前 ヶ の 三 3 高校 やま かわ トー JR ka ma （北）'.split(' '), 1, 4);

const searchOf = names =>
    new NameSearch({
        keys: packKeys(names.map(each => [each])),
        lats: names.map((_, row) => 35 + ((row * 7) % 11) / 20),
        lons: names.map((_, row) => 138 + row / 1000),
        importance: names.map((_, row) => (row % 4) * 0.7),
        municipality: names.map(() => -1),
        municipalities: [],
        pointsOf: quality => quality * 8
    });

const rowsOf = matches => matches.map(({ row }) => row);

test('the index finds what a reading of every row would, and a short list is the start of the long one', () => {
    const names = fc.array(name, { minLength: 40, maxLength: 60 });
    const queries = fc.array(
        fc.array(textOf('山 川 駅 前 3 やま か ka m'.split(' '), 1, 2), { minLength: 1, maxLength: 2 }),
        { minLength: 10 }
    );
    fc.assert(
        fc.property(names, queries, (rows, typed) => {
            const search = searchOf(rows);
            for (const { phrases } of typed.map(words => parseQuery(words.join(' ')))) {
                const [all, best] = [100, 3].map(limit =>
                    rowsOf(search.findPhrases(phrases, { limit, position: { lat: 35, lon: 138 } }))
                );
                const expected = [...rows.keys()].filter(row => matchQuality(phrases, keysOf([rows[row]])) > 0);
                assert.deepEqual(new Set(all), new Set(expected));
                assert.deepEqual(best, all.slice(0, 3));
            }
        }),
        SEEDED
    );
});

test('any name that holds a letter is an exact match for itself', () => {
    fc.assert(
        fc.property(name, fc.string({ unit: 'grapheme', maxLength: 6 }), (start, rest) => {
            assert.equal(matchQuality(parseQuery(start + rest).phrases, keysOf([start + rest])), 1);
        }),
        { ...SEEDED, numRuns: 1000 }
    );
});

test('a reading with one slip anywhere is found as a similar one', () => {
    const slips = [(_a, b) => b, (_a, b) => `ぬ${b}`, (a, b) => b + a, (a, b) => `${a}ぬ${b}`];
    fc.assert(
        fc.property(
            textOf('かさたなまやらわきしち', 5, 12),
            fc.nat(),
            fc.constantFrom(...slips),
            (reading, offset, slip) => {
                const at = offset % (reading.length - 1);
                const typed = reading.slice(0, at) + slip(reading[at], reading[at + 1]) + reading.slice(at + 2);
                assert.deepEqual(
                    rowsOf(searchOf(['ほんごう', reading]).findSimilar(parseQuery(typed), { limit: 5 })),
                    [1]
                );
            }
        ),
        SEEDED
    );
});

test('a key that is held down finds no similar name', () => {
    for (const typed of ['ぬぬぬぬ', '山山山', '11111', 'abababab']) {
        assert.deepEqual(searchOf(['ほんごう']).findSimilar(parseQuery(typed), { limit: 5 }), []);
    }
});
