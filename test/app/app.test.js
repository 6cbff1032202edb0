import { once } from 'node:events';
import { createServer } from 'node:http';

import { timeoutManager } from '@tanstack/react-query';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import App from '../../App.js';
import Recovery from '../../components/ui/Recovery.js';
import * as LineColors from '../../includes/LineColors.js';
import { at, BUS, clockAt, LINE, STOP } from './Fixtures.js';

configure({ asyncUtilTimeout: 20_000 });

// React Query's clean-up timers would otherwise keep the process alive for minutes.
timeoutManager.setTimeoutProvider({
    setTimeout: (...timer) => setTimeout(...timer).unref(),
    clearTimeout,
    setInterval,
    clearInterval
});

const NEARBY = { stops: [{ ...STOP, distanceMeters: 0, next: BUS, later: [] }], lines: [LINE] };
const server = createServer((request, response) =>
    request.url.startsWith('/stops/nearby') ? response.end(JSON.stringify(NEARBY)) : response.writeHead(401).end()
);
beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => server.close().closeAllConnections());

async function launch() {
    const clock = clockAt('02 08:47');
    const locator = { locate: async () => ({ status: 'found', position: { lat: STOP.lat, lon: STOP.lon } }) };
    render(
        <App
            parts={{
                clock,
                locator,
                apiUrl: `http://127.0.0.1:${server.address().port}`,
                session: { getToken: async () => null },
                billing: null
            }}
        />
    );
    await screen.findByRole('button', { name: /^みなと駅前、.*県立病院 行、9:00発、あと13分、予定$/ });
    return clock;
}

test('the app opens on nearby stops without a sign-in, and every tab renders', async () => {
    await launch();
    const landmarks = {
        My時刻表: 'My時刻表はまだありません',
        ルート検索: '出発地',
        時刻表: '区間時刻表',
        その他: '対応バス会社'
    };
    for (const [name, text] of Object.entries(landmarks)) {
        fireEvent.press(screen.getByRole('tab', { name }));
        expect(await screen.findByText(text)).toBeOnTheScreen();
    }
});

test('without billing, purchases are said to be unavailable and nothing is granted', async () => {
    await launch();
    fireEvent.press(screen.getByRole('tab', { name: 'その他' }));
    fireEvent.press(await screen.findByRole('button', { name: 'プレミアム、無料プランを利用中' }));
    expect(await screen.findByText('現在、プレミアムの購入はご利用いただけません')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /購入する|無料体験/ })).toBeNull();
});

test("a countdown's tick redraws the countdown and not its card", async () => {
    const clock = await launch();
    const badgeDrawn = jest.spyOn(LineColors, 'lineColor');
    clock.ms = at('02 08:48');
    expect(await screen.findByRole('button', { name: /あと12分/ })).toBeOnTheScreen();
    expect(badgeDrawn).not.toHaveBeenCalled();
});

test('a render error offers a way back', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const stop = {};
    const Fragile = () => <Text>{stop.name.trim()}</Text>;
    render(
        <Recovery>
            <Fragile />
        </Recovery>
    );
    stop.name = STOP.name;
    fireEvent.press(await screen.findByRole('button', { name: '最初の画面に戻る' }));
    expect(screen.getByText(STOP.name)).toBeOnTheScreen();
});
