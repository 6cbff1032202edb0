import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import { useServices } from '../includes/Services.js';
import { t } from '../includes/text/Text.js';
import Approach from './approach/ApproachScreen.js';
import approachScreens from './approach/Screens.js';
import Clips from './clips/ClipsScreen.js';
import clipsScreens from './clips/Screens.js';
import highwayScreens from './highway/Screens.js';
import journeyScreens from './journey/Screens.js';
import mapScreens from './map/Screens.js';
import Other from './other/OtherScreen.js';
import otherScreens from './other/Screens.js';
import premiumScreens from './premium/Screens.js';
import remindersScreens from './reminders/Screens.js';
import ridesScreens from './rides/Screens.js';
import RouteSearch from './route/RouteSearchScreen.js';
import routeScreens from './route/Screens.js';
import searchScreens from './search/Screens.js';
import TabBar from './TabBar.js';
import timetableScreens from './timetable/Screens.js';
import TimetableHome from './timetable/TimetableHomeScreen.js';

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
    ...approachScreens,
    ...clipsScreens,
    ...highwayScreens,
    ...journeyScreens,
    ...mapScreens,
    ...otherScreens,
    ...premiumScreens,
    ...remindersScreens,
    ...ridesScreens,
    ...routeScreens,
    ...searchScreens,
    ...timetableScreens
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
        const { routes, index } = navigation.getState();
        const others = routes.filter((_, at) => at !== index);
        const timers = others.map(({ name }, at) =>
            setTimeout(() => navigation.preload(name), PRELOAD_AFTER_MS + at * PRELOAD_GAP_MS)
        );
        return () => timers.forEach(timer => clearTimeout(timer));
    }, [navigation]);
    return children;
}

export default function Navigator() {
    const { lastTab } = useServices();
    return (
        <Tabs.Navigator
            initialRouteName={lastTab.getState().items.find(name => Object.hasOwn(TABS, name))}
            screenListeners={({ route }) => ({ focus: () => lastTab.remember(route.name) })}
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
