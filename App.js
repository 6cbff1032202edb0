import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { NotoSansJP_400Regular } from '@expo-google-fonts/noto-sans-jp/400Regular';
import { NotoSansJP_700Bold } from '@expo-google-fonts/noto-sans-jp/700Bold';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import ClipKeeper from './components/clips/ClipKeeper.js';
import JourneyKeeper from './components/journey/JourneyKeeper.js';
import Navigator from './components/Navigator.js';
import ReminderKeeper from './components/reminders/ReminderKeeper.js';
import Deferred from './components/ui/Deferred.js';
import Notices from './components/ui/Notices.js';
import Recovery from './components/ui/Recovery.js';
import { createServices, ServicesContext, useServices, useStored } from './includes/Services.js';
import { FONT, THEMES } from './includes/Theme.js';

SplashScreen.preventAutoHideAsync();

const FONTS = {
    [FONT.regular]: NotoSansJP_400Regular,
    [FONT.bold]: NotoSansJP_700Bold,
    ...MaterialCommunityIcons.font
};

/** No link opens a screen, so the navigators need not work out a URL for each one that they show. */
const NO_LINKS = { enabled: false, prefixes: [] };

function Shell() {
    const { setSystemTheme } = useServices();
    const [choice = 'system'] = useStored('theme');
    const systemScheme = useColorScheme();
    const isDark = (choice === 'system' ? systemScheme : choice) === 'dark';
    const { paper, navigation } = isDark ? THEMES.dark : THEMES.light;
    const backgroundColor = paper.colors.background;
    useEffect(() => {
        setSystemTheme(choice);
    }, [setSystemTheme, choice]);
    useEffect(() => {
        setBackgroundColorAsync(backgroundColor);
        SplashScreen.hide();
    }, [backgroundColor]);
    return (
        <GestureHandlerRootView style={[styles.root, { backgroundColor }]}>
            <PaperProvider theme={paper}>
                <StatusBar style={isDark ? 'light' : 'dark'} />
                <Recovery>
                    <NavigationContainer theme={navigation} linking={NO_LINKS} documentTitle={{ enabled: false }}>
                        <Navigator />
                        <Notices />
                    </NavigationContainer>
                    <Deferred>
                        <ClipKeeper />
                        <JourneyKeeper />
                        <ReminderKeeper />
                    </Deferred>
                </Recovery>
            </PaperProvider>
        </GestureHandlerRootView>
    );
}

/**
 * `parts` is everything outside the app: `clock`, `apiUrl`, `session`, `billing` (null when nothing is on sale),
 * `locator`, `notifications`, `vibrate`, `setSystemTheme`, `MapCanvas` and `DatePicker`.
 */
export default function App({ parts }) {
    const [services] = useState(() => createServices(parts));
    const [isLoaded, setLoaded] = useState(false);
    const [hasFonts, fontError] = useFonts(FONTS);
    useEffect(() => {
        services.load().then(() => setLoaded(true));
        return services.start();
    }, [services]);
    return (
        <ServicesContext value={services}>
            <QueryClientProvider client={services.queries}>
                <SafeAreaProvider>{isLoaded && (hasFonts || fontError) && <Shell />}</SafeAreaProvider>
            </QueryClientProvider>
        </ServicesContext>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1 }
});
