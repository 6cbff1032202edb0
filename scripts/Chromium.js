import which from 'which';

/** How Playwright launches the Chromium that is named in CHROMIUM_PATH or found on PATH. */
export function chromiumOptions() {
    const names = [process.env.CHROMIUM_PATH, 'chromium', 'chromium-browser', 'google-chrome'].filter(Boolean);
    const executablePath = names.map(name => which.sync(name, { nothrow: true })).find(Boolean);
    if (!executablePath) {
        throw new Error('Chromium is missing: put it on PATH, or name it in CHROMIUM_PATH.');
    }
    return {
        executablePath,
        args: ['--disable-background-networking', '--disable-component-update', '--disable-sync']
    };
}
