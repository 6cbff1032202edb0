import { setTimeout as pause } from 'node:timers/promises';

import { portsFrom } from '../cli/Ports.js';

/** A list is filtered a moment after the last key, and a tap on a row that is just then moving is lost. */
const AFTER_TYPING_MS = 500;

/** The app gives up on a request after this long. */
const LONGEST_REQUEST_MS = 10_000;

const SCROLL = { stepPx: 200, pauseMs: 400, mostSteps: 20 };

/** Drives the app in a Playwright page as a rider would: by what is written on the screen. */
export class Rider {
    #openRequests = new Set();

    constructor(page, appUrl) {
        this.page = page;
        this.appUrl = appUrl;
        page.on('request', request => request.url().includes('/api/') && this.#openRequests.add(request));
        for (const event of ['requestfinished', 'requestfailed']) {
            page.on(event, request => this.#openRequests.delete(request));
        }
        page.on('framenavigated', () => this.#openRequests.clear());
    }

    /** Moves the page's installed clock on. Open requests end first, or a poll that falls due would just join one. */
    async skipAhead(ms) {
        const deadline = Date.now() + LONGEST_REQUEST_MS;
        do {
            await pause(200);
        } while (this.#openRequests.size > 0 && Date.now() < deadline);
        await this.page.clock.fastForward(ms);
    }

    /** Launches the app and shows its first tab. `choices` are the dev entry's query options, such as `rider`. */
    async open(choices = {}) {
        await this.page.goto(`${this.appUrl}/?${new URLSearchParams(choices)}`);
        await this.find('tab', '接近情報').waitFor();
        if (['premium', 'lapsed'].includes(choices.rider)) {
            await this.tab('その他');
            await this.find('button', choices.rider === 'premium' ? /まで有効/ : /終了しました/).waitFor();
        }
        // The app itself reopens on the tab that was last used.
        if ((await this.find('tab', '接近情報').getAttribute('aria-selected')) !== 'true') {
            await this.tab('接近情報');
        }
    }

    /** Moves the backend's clock, and that of any app opened afterwards. */
    async setClock(time) {
        const { feeds } = portsFrom(Number(new URL(this.appUrl).port));
        await fetch(`http://127.0.0.1:${feeds}/clock/${time}`, { method: 'PUT' });
    }

    find = (role, name) => this.page.getByRole(role, { name, exact: true });
    text = text => this.page.getByText(text).filter({ visible: true }).first();
    tap = name => this.find('button', name).first().click();
    tab = name => this.find('tab', name).last().click();
    back = () => this.tap('戻る');
    openStopSearch = () => this.tap('バス停・駅・施設の名前');

    /** Scrolls down until `target` is there, since a long list draws only the rows that show. */
    async scrollTo(target) {
        const { width, height } = this.page.viewportSize();
        const isDrawn = () =>
            target
                .first()
                .waitFor({ timeout: SCROLL.pauseMs })
                .then(
                    () => true,
                    () => false
                );
        for (let step = 0; step < SCROLL.mostSteps && !(await isDrawn()); step++) {
            await this.page.mouse.move(width / 2, height / 2);
            await this.page.mouse.wheel(0, SCROLL.stepPx);
        }
    }

    async tapRow(name, role = 'button') {
        await this.scrollTo(this.find(role, name));
        await this.find(role, name).first().click();
    }

    async tick(name) {
        await this.find('checkbox').first().waitFor();
        await this.tapRow(name, 'checkbox');
    }

    /** Types into the search box and taps the result that starts with `name`. */
    async search(name, typed = name) {
        await this.find('searchbox').fill(typed);
        await pause(AFTER_TYPING_MS);
        await this.find('button', '地図から選ぶ').waitFor({ state: 'hidden' });
        await this.tap(new RegExp(`^${name}(、|$)`));
    }

    async openStop(name) {
        await this.tab('接近情報');
        await this.tab('接近情報');
        await this.openStopSearch();
        await this.search(name);
    }

    async pickEnd(field, name, { kind, typed } = {}) {
        await this.tap(new RegExp(`^${field}`));
        if (kind) {
            await this.tab(kind);
        }
        await this.search(name, typed);
    }

    async planRoute(from, to) {
        await this.tab('ルート検索');
        await this.pickEnd('出発地', ...[from].flat());
        await this.pickEnd('目的地', ...[to].flat());
        await this.tap('検索');
    }

    async openCoachSearch(from, to) {
        await this.tab('その他');
        await this.tap(/^高速バス/);
        await this.pickEnd('出発地', ...[from].flat());
        await this.pickEnd('目的地', ...[to].flat());
    }

    async openRides(from, to) {
        await this.tab('時刻表');
        await this.tab('時刻表');
        await this.tap(/^区間時刻表/);
        await this.pickEnd('乗るバス停', from);
        await this.pickEnd('降りるバス停', to);
    }

    /** The cards of routes, rides or coaches. */
    get journeys() {
        return this.find('button', /^\S+発、\S+着/);
    }

    async openLines(stop) {
        await this.tab('時刻表');
        await this.tab('時刻表');
        await this.openStopSearch();
        await this.search(stop);
        await this.find('checkbox').first().waitFor();
    }

    async openTimetable(stop, ...lines) {
        await this.openLines(stop);
        for (const line of lines) {
            await this.tick(line);
        }
        await this.tap('時刻表を見る');
        await this.find('tab', /^平日/).waitFor();
    }

    async clip(stop, ...lines) {
        await this.openTimetable(stop, ...lines);
        await this.tap('My時刻表に追加');
    }

    /** Makes a line of the only clip one that no feed has, as a revision would. It shows at the next launch. */
    async loseClippedLine(place) {
        await this.page.evaluate(at => {
            const stored = localStorage.getItem('sorobus.clips');
            localStorage.setItem('sorobus.clips', stored.replaceAll(JSON.parse(stored).item.lineIds[at], `gone-${at}`));
        }, place);
    }

    async pickDate(field, { date, time }) {
        await this.tap(field);
        for (const [label, value] of Object.entries({ 日付: date, 時刻: time }).filter(([, given]) => given)) {
            await this.page.getByLabel(label, { exact: true }).fill(value);
        }
        await this.tap('決定');
    }

    /** Waits until no skeleton is left on the screen. */
    settled = () => this.find('progressbar').first().waitFor({ state: 'hidden' });
}
