import { chromium } from '@playwright/test';

import { chromiumOptions } from './Chromium.js';

const BLUE = '#28559B';

// A bus seen from the front, under the waves of its approach.
const MARK = `
    <mask id="glass">
        <rect x="-400" y="-400" width="800" height="800" fill="white"/>
        <rect x="-152" y="-42" width="304" height="150" rx="30"/>
        <rect x="-80" y="-92" width="160" height="26" rx="13"/>
        <circle cx="-116" cy="178" r="28"/><circle cx="116" cy="178" r="28"/>
    </mask>
    <g fill="white">
        <rect x="-194" y="-122" width="388" height="376" rx="72" mask="url(#glass)"/>
        <rect x="-156" y="230" width="76" height="78" rx="24"/><rect x="80" y="230" width="76" height="78" rx="24"/>
    </g>
    <path d="M-84-178a150 150 0 0 1 168 0M-146-248a260 260 0 0 1 292 0"
        fill="none" stroke="#9FE3B0" stroke-width="36" stroke-linecap="round"/>`;

// Android may crop an adaptive icon to the middle 61% of its width.
const ICONS = [
    { file: 'icon.png', pixels: 1024, span: 900, background: BLUE },
    { file: 'adaptive-icon.png', pixels: 1024, span: 1240 },
    { file: 'notification-icon.png', pixels: 96, span: 680 }
];

const browser = await chromium.launch(chromiumOptions());
for (const { file, pixels, span, background } of ICONS) {
    const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
    const viewBox = [-span / 2, -span / 2, span, span].join(' ');
    await page.setContent(
        `<body style="margin:0;background:${background ?? 'none'}"><svg viewBox="${viewBox}" style="display:block">${MARK}</svg>`
    );
    await page.screenshot({ path: `assets/${file}`, omitBackground: !background });
}
await browser.close();
