import { once } from 'node:events';
import { createServer } from 'node:http';

import { focusManager, notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, KeyboardAvoidingView, Platform, Text } from 'react-native';

import App from '../../App.js';
import Recovery from '../../components/ui/Recovery.js';
import { nextTask } from '../../includes/NextTask.js';
import { at, BUS, clockAt, LINE, STOP } from './Fixtures.js';
import { THEMED } from './Themed.js';

configure({ asyncUtilTimeout: 20_000 });

// React Query's clean-up timers would otherwise keep the process alive for minutes.
timeoutManager.setTimeoutProvider({
    setTimeout: (...timer) => setTimeout(...timer).unref(),
    clearTimeout,
    setInterval,
    clearInterval
});
notifyManager.setNotifyFunction(notify => act(() => notify()));

const TODAY = { alerts: [], published: true };
const NEARBY = {
    stops: [{ ...STOP, ...TODAY, distanceMeters: 0, next: BUS, later: [], ways: [[BUS]] }],
    lines: [LINE]
};
const server = createServer((request, response) =>
    request.url.startsWith('/stops/nearby') ? response.end(JSON.stringify(NEARBY)) : response.writeHead(401).end()
);
beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => server.close().closeAllConnections());

const FOUND = { status: 'found', position: { lat: STOP.lat, lon: STOP.lon } };
const openTab = name => fireEvent.press(screen.getByRole('tab', { name }));

afterEach(() => jest.clearAllMocks());

function renderApp(parts) {
    const clock = clockAt('02 08:47');
    render(
        <App
            parts={{
                clock,
                locator: { locate: async () => FOUND },
                setSystemTheme() {},
                apiUrl: `http://127.0.0.1:${server.address().port}`,
                session: { getToken: async () => null },
                billing: null,
                ...parts
            }}
        />
    );
    return clock;
}

async function launch(parts) {
    const clock = renderApp(parts);
    await screen.findByRole('button', { name: /^みなと駅前、.*県立病院 行.*あと13分/ });
    // The last tab to be drawn ahead.
    await screen.findByText('対応バス会社', { includeHiddenElements: true });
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
        openTab(name);
        expect(await screen.findByText(text)).toBeOnTheScreen();
    }
});

test('the app reopens on the tab that was last used', async () => {
    await launch();
    openTab('My時刻表');
    await screen.findByText('My時刻表はまだありません');
    await act(nextTask);
    screen.unmount();
    renderApp();
    expect(await screen.findByRole('tab', { name: 'My時刻表' })).toBeSelected();
});

test('without billing, purchases are said to be unavailable and nothing is granted', async () => {
    await launch();
    openTab('その他');
    fireEvent.press(await screen.findByRole('button', { name: 'プレミアム、無料プランを利用中' }));
    expect(await screen.findByText('現在、プレミアムの購入はご利用いただけません')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /購入する|無料体験/ })).toBeNull();
});

test('a countdown follows the clock', async () => {
    const clock = await launch();
    clock.ms = at('02 08:48');
    expect(await screen.findByRole('button', { name: /あと12分/ })).toBeOnTheScreen();
});

test('a screen that is left fetches again only once it is back in front', async () => {
    const locate = jest.fn(async () => FOUND);
    await launch({ locator: { locate } });
    jest.clearAllMocks();
    openTab('その他');
    await act(async () => [false, true].forEach(isActive => focusManager.setFocused(isActive)));
    expect(locate).not.toHaveBeenCalled();
    openTab('接近情報');
    await waitFor(() => expect(locate).toHaveBeenCalledTimes(1));
});

test('the back button leaves a screen, then a tab, and only then the app', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    await launch();
    const pressBack = () => act(async () => listen.mock.calls.some(([, handle]) => handle()));
    openTab('時刻表');
    fireEvent.press(screen.getByRole('button', { name: 'バス停・駅・施設の名前' }));
    await screen.findByRole('searchbox');
    expect(await pressBack()).toBe(true);
    expect(screen.queryByRole('searchbox')).toBeNull();
    expect(screen.getByRole('tab', { name: '時刻表' })).toBeSelected();
    expect(await pressBack()).toBe(true);
    expect(screen.getByRole('tab', { name: '接近情報' })).toBeSelected();
    expect(await pressBack()).toBe(false);
});

test('the screen in front ends where the keyboard begins, and hidden ones stay as they are', async () => {
    await launch();
    const [front, hidden] = screen.UNSAFE_getAllByType(KeyboardAvoidingView).map(page => page.findByType('View'));
    await act(async () => {
        for (const page of [front, hidden]) {
            page.props.onLayout({ persist() {}, nativeEvent: { layout: { y: 0, height: 760 } } });
        }
        const event = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
        DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 500, height: 344 } });
    });
    expect(front).toHaveStyle({ paddingBottom: 260 });
    expect(hidden).toHaveStyle({ paddingBottom: 0 });
});

test('a chosen theme is passed on to the system', async () => {
    const setSystemTheme = jest.fn();
    await launch({ setSystemTheme });
    openTab('その他');
    fireEvent.press(await screen.findByText('ダーク'));
    await waitFor(() => expect(setSystemTheme.mock.calls).toEqual([['system'], ['dark']]));
});

test('a render error offers a way back', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const stop = {};
    const Fragile = () => <Text>{stop.name.trim()}</Text>;
    render(
        <Recovery>
            <Fragile />
        </Recovery>,
        THEMED
    );
    stop.name = STOP.name;
    fireEvent.press(await screen.findByRole('button', { name: '最初の画面に戻る' }));
    expect(screen.getByText(STOP.name)).toBeOnTheScreen();
});
