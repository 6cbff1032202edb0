import { act, render, screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import MapView from 'react-native-maps';
import { PaperProvider } from 'react-native-paper';

import MapFrame from '../../components/map/MapFrame.js';
import GoogleMap from '../../components/phone/GoogleMap.js';
import { poleContent, routeContent } from '../../includes/map/MapContent.js';
import { ServicesContext } from '../../includes/Services.js';
import { THEMES } from '../../includes/Theme.js';
import { LINE } from './Fixtures.js';

jest.mock('react-native-maps', () => ({
    __esModule: true,
    default: class MapView extends require('react').Component {
        animateToRegion = jest.fn();
        render = () => this.props.children;
    },
    Marker: 'Marker',
    Polyline: 'Polyline',
    PROVIDER_GOOGLE: 'google'
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const mapOf = (props, scheme = 'light') => (
    <PaperProvider theme={THEMES[scheme].paper}>
        <ServicesContext value={{ MapCanvas: GoogleMap }}>
            <MapFrame {...props} />
        </ServicesContext>
    </PaperProvider>
);

/** Draws a map 400 px square, and gives its MapView. */
async function show(props) {
    render(mapOf(props));
    const map = screen.UNSAFE_getByType(MapView).instance;
    await act(async () => map.props.onLayout({ nativeEvent: { layout: { width: 400, height: 400 } } }));
    return map;
}

const propsOf = type => screen.UNSAFE_queryAllByType(type).map(element => element.props);
const discs = () => propsOf('Marker').filter(({ anchor }) => anchor.x === 0.5);

const [HOME, BOARD, ALIGHT] = [
    ['自宅', 34.6],
    ['駅前', 34.61],
    ['病院', 34.7]
].map(([label, lat]) => ({ label, lat, lon: 138, pole: null }));
const legOf = (from, to, rest) => ({ from, to, path: [from, to].map(({ lat, lon }) => [lat, lon]), ...rest });
const ROUTE = {
    legs: [
        legOf(HOME, BOARD, { type: 'walk', followsStreets: false }),
        legOf(BOARD, ALIGHT, { type: 'bus', lineId: LINE.id })
    ]
};
const contentFor = (showsWalks, road) =>
    routeContent(ROUTE, [LINE], { showsWalks, roadOf: () => road, walkColor: '#4C5565' });
const stopAt = (id, lat, rest) => ({ id, lat, lon: 138, label: id, kind: 'stop', color: '#28559B', ...rest });

test("the map draws a route's markers and paths on Google's tiles, all in view", async () => {
    const { provider, initialRegion } = (await show(contentFor(true))).props;
    expect(discs().map(({ title, coordinate }) => [title, coordinate.latitude])).toEqual([
        ['自宅', 34.6],
        ['駅前', 34.61],
        ['病院', 34.7]
    ]);
    expect(propsOf('Polyline')).toMatchObject([
        {
            lineDashPattern: Platform.OS === 'ios' ? [20, 14] : [8, 8],
            coordinates: [{ latitude: 34.6 }, { latitude: 34.61 }]
        },
        { lineDashPattern: undefined, strokeColor: LINE.color }
    ]);
    expect([provider, initialRegion.latitude.toFixed(2), initialRegion.latitudeDelta > 0.1]).toEqual([
        'google',
        '34.65',
        true
    ]);
});

test("a free rider's map has no walks", async () => {
    await show(contentFor(false));
    expect(propsOf('Polyline').map(path => path.strokeColor)).toEqual([LINE.color]);
});

test('once loaded, the map widens to a road that arrives later, unless the rider has moved it', async () => {
    const byWayOf = lat =>
        mapOf(
            contentFor(
                false,
                [34.61, lat, 34.7].map(each => [each, 138])
            )
        );
    const map = await show(contentFor(false));
    const centre = () => map.animateToRegion.mock.lastCall[0].latitude;
    screen.rerender(byWayOf(34.82));
    expect(map.animateToRegion).not.toHaveBeenCalled();
    act(() => map.props.onMapLoaded());
    expect(centre()).toBeCloseTo(34.71);
    act(() => map.props.onRegionChangeStart({}, { isGesture: true }));
    screen.rerender(byWayOf(35.5));
    expect(centre()).toBeCloseTo(34.71);
});

test('a marker that comes or changes its look is pictured afresh, and one that only moves is not', async () => {
    const tracked = () => discs().map(({ title, tracksViewChanges }) => `${title} ${tracksViewChanges}`);
    await show({ markers: [stopAt('a', 34.6), stopAt('b', 34.61), stopAt('gone', 34.62)] });
    act(() => jest.advanceTimersByTime(1000));
    screen.rerender(
        mapOf({ markers: [stopAt('c', 34.63), stopAt('b', 34.61, { kind: 'place' }), stopAt('a', 34.59)] })
    );
    expect(tracked()).toEqual(['a false', 'b true', 'c true']);
    act(() => jest.advanceTimersByTime(1000));
    expect(tracked()).toEqual(['a false', 'b false', 'c false']);
});

test('the map reports where it comes to rest and which marker is tapped, and names more markers when closer', async () => {
    const [onRegionChange, onMarkerPress] = [jest.fn(), jest.fn()];
    const regionOf = delta => ({ latitude: 34.6, longitude: 138, latitudeDelta: delta, longitudeDelta: delta });
    const markers = ['北口', '中央口', '南口'].map((name, at) => stopAt(name, 34.6 + at / 1000));
    const map = await show({ markers, start: regionOf(1), onRegionChange, onMarkerPress });
    expect(screen.queryByText('南口')).toBeNull();
    act(() => map.props.onRegionChangeComplete(regionOf(0.01), { isGesture: true }));
    expect(screen.queryAllByText(/口$/)).toHaveLength(3);
    discs()
        .find(({ coordinate }) => coordinate.latitude === 34.6)
        .onPress({});
    expect([onRegionChange.mock.calls, onMarkerPress.mock.calls]).toEqual([[[regionOf(0.01)]], [['北口']]]);
});

test("a pole is named by where its buses go, and its arrow is turned in the marker's own view, with north kept up", async () => {
    const poles = [
        { label: null, lat: 34.6, lon: 138, toward: ['駅前', '港'], bearing: 80 },
        { label: null, lat: 34.6003, lon: 138, toward: ['病院'], bearing: 260 },
        { label: null, lat: 34.6006, lon: 138, toward: [], bearing: null }
    ];
    const map = await show(poleContent(poles, null, THEMES.light.paper.colors));
    const turns = propsOf('View').flatMap(({ style }) => StyleSheet.flatten(style)?.transform ?? []);
    expect(turns.map(({ rotate }) => rotate)).toEqual(['80deg', '260deg', '0deg']);
    expect(screen.getAllByText(/方面|専用/).map(text => text.props.children)).toEqual([
        '駅前 方面',
        '病院 方面',
        '降車専用'
    ]);
    expect(map.props).toMatchObject({ rotateEnabled: false, pitchEnabled: false });
});

test('a new theme makes a new map', async () => {
    const lightMap = await show(contentFor(false));
    screen.rerender(mapOf(contentFor(false), 'dark'));
    const { instance: darkMap } = screen.UNSAFE_getByType(MapView);
    expect([darkMap === lightMap, darkMap.props.userInterfaceStyle]).toEqual([false, 'dark']);
});
