import { mkdir, writeFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';

import { chromiumOptions } from '../../scripts/Chromium.js';
import { progress } from '../../scripts/Command.js';
import { startTool, supervise } from '../cli/Processes.js';
import { Rider } from './Rider.js';
import { DEMO_SIGHTS, takeTour, TOURS } from './Tour.js';

const PORT = 8581;
const SHOWN = ['approach', 'stop-narrowed', 'clips-pair', 'route-results', 'journey-ride'];
const PHONE = { width: 390, height: 820 };

// Makes the README's picture from the demo town, and leaves every other screen and state in .cache/screens.
await supervise({}, async (_args, watch) => {
    const args = ['dev/cli/start.js', '--exported', '--port', PORT, '--now', DEMO_SIGHTS.now];
    await watch(startTool('The dev run', process.execPath, args, { readyLine: /is ready/, onLine: progress })).ready;
    const browser = await chromium.launch(chromiumOptions());
    const pictures = {};
    for (const tour of Object.values(TOURS)) {
        const page = await browser.newPage({ viewport: PHONE });
        await takeTour(tour, new Rider(page, `http://127.0.0.1:${PORT}`), async name => {
            pictures[name] = await page.screenshot();
        });
        await page.close();
    }

    // Written only now, because Metro watches the folder and would put its refresh badge in the next picture.
    await mkdir('.cache/screens', { recursive: true });
    for (const [name, picture] of Object.entries(pictures)) {
        await writeFile(`.cache/screens/${name}.png`, picture);
    }

    const sheet = await browser.newPage({
        viewport: { width: SHOWN.length * (PHONE.width + 16) + 16, height: PHONE.height + 32 }
    });
    const images = SHOWN.map(
        name => `<img style="border-radius:24px" src="data:image/png;base64,${pictures[name].toString('base64')}">`
    );
    await sheet.setContent(`<body style="display:flex;gap:16px;margin:16px;background:#28559B">${images.join('')}`);
    await sheet.screenshot({ path: 'docs/screens.png' });
    await browser.close();
});
