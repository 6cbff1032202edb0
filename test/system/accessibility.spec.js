import axe from 'axe-core';

import { tour } from '../../dev/browser/Tour.js';
import { expect, test } from './Fixtures.js';

/**
 * Runs in the page. A row of figures is named by a sentence on purpose (8:48発、9:16着 for 8:48 → 9:16), so those
 * rows alone are let off the rule that a name must repeat its visible text word for word.
 */
async function seriousFaults() {
    const { violations } = await window.axe.run({ resultTypes: ['violations'], elementRef: true });
    const isSentence = (id, element) =>
        id === 'label-content-name-mismatch' && element.ariaLabel.split('、').length > 2;
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
            nodes.filter(({ element }) => !isSentence(id, element)).map(({ html }) => `${id}: ${html.slice(0, 120)}`)
        );
}

for (const [colorScheme, width] of [
    ['light', 390],
    ['dark', 320]
]) {
    test(`axe finds nothing serious on any screen, ${colorScheme} at ${width} px, and no text is missing`, async ({
        rider,
        page
    }) => {
        test.slow();
        await page.emulateMedia({ colorScheme });
        await page.setViewportSize({ width, height: 700 });
        await page.addInitScript(axe.source);
        const faults = [];
        await tour(rider, async screen => {
            faults.push(...(await page.evaluate(seriousFaults)).map(fault => `${screen}: ${fault}`));
            expect(await page.locator('body').innerText(), screen).not.toMatch(/missing "|undefined|NaN|\[object/);
        });
        expect(faults).toEqual([]);
    });
}
