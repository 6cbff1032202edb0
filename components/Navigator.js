import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import { t } from '../includes/text/Text.js';
import Approach from './approach/ApproachScreen.js';
import StopApproach from './approach/StopApproachScreen.js';
import ClipEdit from './clips/ClipEditScreen.js';
import Clips from './clips/ClipsScreen.js';
import LineStops from './map/LineStopsScreen.js';
import RouteMap from './map/RouteMapScreen.js';
import StopMap from './map/StopMapScreen.js';
import AppInfo from './other/AppInfoScreen.js';
import Credits from './other/CreditsScreen.js';
import HomeWork from './other/HomeWorkScreen.js';
import Libraries from './other/LibrariesScreen.js';
import Operators from './other/OperatorsScreen.js';
import Other from './other/OtherScreen.js';
import Premium from './other/PremiumScreen.js';
import AreaPicker from './other/highway/AreaPickerScreen.js';
import CoachDetail from './other/highway/CoachDetailScreen.js';
import HighwayResults from './other/highway/HighwayResultsScreen.js';
import HighwaySearch from './other/highway/HighwaySearchScreen.js';
import ReminderList from './reminders/ReminderListScreen.js';
import RouteDetail from './route/RouteDetailScreen.js';
import RouteResults from './route/RouteResultsScreen.js';
import RouteSearch from './route/RouteSearchScreen.js';
import PlaceSearch from './search/PlaceSearchScreen.js';
import StopSearch from './search/StopSearchScreen.js';
import LinePicker from './timetable/LinePickerScreen.js';
import StopToStop from './timetable/StopToStopScreen.js';
import TimetableHome from './timetable/TimetableHomeScreen.js';
import Timetable from './timetable/TimetableScreen.js';
import TabBar from './TabBar.js';

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const TABS = {
    approach: { Top: Approach, icon: 'bus-clock' },
    clips: { Top: Clips, icon: 'bookmark-outline' },
    route: { Top: RouteSearch, icon: 'sign-direction' },
    timetable: { Top: TimetableHome, icon: 'timetable' },
    other: { Top: Other, icon: 'dots-horizontal' }
};

// Every tab can open every screen, so a rider never leaves the tab that they are in and Back always leads back.
const SCREENS = {
    StopApproach,
    ClipEdit,
    LineStops,
    RouteMap,
    StopMap,
    AppInfo,
    Credits,
    HomeWork,
    Libraries,
    Operators,
    Premium,
    AreaPicker,
    CoachDetail,
    HighwayResults,
    HighwaySearch,
    ReminderList,
    RouteDetail,
    RouteResults,
    PlaceSearch,
    StopSearch,
    LinePicker,
    StopToStop,
    Timetable
};

function TabStack({ route }) {
    return (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Top" component={TABS[route.name].Top} />
            {Object.entries(SCREENS).map(([name, component]) => (
                <Stack.Screen key={name} name={name} component={component} />
            ))}
        </Stack.Navigator>
    );
}

const PRELOAD_AFTER_MS = 600;
const PRELOAD_GAP_MS = 200;

/** Draws the other tabs one by one once the first is up, so that they open at once. They fetch nothing until then. */
function PreloadedTabs({ navigation, children }) {
    useEffect(() => {
        const [, ...others] = Object.keys(TABS);
        const timers = others.map((name, at) =>
            setTimeout(() => navigation.preload(name), PRELOAD_AFTER_MS + at * PRELOAD_GAP_MS)
        );
        return () => timers.forEach(timer => clearTimeout(timer));
    }, [navigation]);
    return children;
}

export default function Navigator() {
    return (
        <Tabs.Navigator
            layout={props => <PreloadedTabs {...props} />}
            tabBar={props => <TabBar {...props} />}
            screenOptions={{ headerShown: false }}
        >
            {Object.entries(TABS).map(([name, { icon }]) => (
                <Tabs.Screen key={name} name={name} component={TabStack} options={{ title: t(`tabs.${name}`), icon }} />
            ))}
        </Tabs.Navigator>
    );
}
