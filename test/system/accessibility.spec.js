import axe from 'axe-core';

import { takeTour, TOURS } from '../../dev/browser/Tour.js';
import { expect, MOVES_CLOCK, test } from './Fixtures.js';

/** Runs in the page. */
async function seriousFaults() {
    const { violations } = await window.axe.run({ resultTypes: ['violations'], elementRef: true });
    // Where a list's edge cuts through a row, axe reads only its tall figures. The rule is then judged on its whole text.
    const letters = text => text.replace(/[^\p{L}\p{N}]/gu, '');
    const isOnlyCut = (id, { element }) =>
        id === 'label-content-name-mismatch' && letters(element.ariaLabel).includes(letters(element.textContent));
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
            nodes.filter(node => !isOnlyCut(id, node)).map(({ html }) => `${id}: ${html.slice(0, 120)}`)
        );
}

const REDRAW_MS = 150;

/** The tour goes on in the last of these. */
const LOOKS = [
    { colorScheme: 'dark', width: 320 },
    { colorScheme: 'light', width: 390 }
];

const TOURS_THROUGH_TIME = ['journeyStages', 'journeyStarts', 'afterTheLastBus'];

for (const [name, tour] of Object.entries(TOURS)) {
    const details = TOURS_THROUGH_TIME.includes(name) ? MOVES_CLOCK : {};
    test(
        `axe finds nothing serious in light or dark, and no text is missing: ${name}`,
        details,
        async ({ rider, page }) => {
            test.slow();
            await page.addInitScript(axe.source);
            const faults = [];
            await takeTour(tour, rider, async screen => {
                for (const { colorScheme, width } of LOOKS) {
                    await page.emulateMedia({ colorScheme });
                    await page.setViewportSize({ width, height: 844 });
                    await page.waitForTimeout(REDRAW_MS);
                    const found = await page.evaluate(seriousFaults);
                    faults.push(...found.map(fault => `${screen}, ${colorScheme}: ${fault}`));
                }
                expect(await page.locator('body').innerText(), screen).not.toMatch(
                    /missing "|undefined|null|NaN|\[object/
                );
            });
            expect(faults).toEqual([]);
        }
    );
}
