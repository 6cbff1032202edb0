import axe from 'axe-core';

import { tour } from '../../dev/browser/Tour.js';
import { expect, test } from './Fixtures.js';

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
            const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
            const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
            faults.push(...serious.map(({ id, nodes }) => `${screen}: ${id}: ${nodes[0].html.slice(0, 120)}`));
            expect(await page.locator('body').innerText(), screen).not.toMatch(/missing "|undefined|NaN|\[object/);
        });
        expect(faults).toEqual([]);
    });
}
