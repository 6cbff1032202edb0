import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, useColors, WIDTH } from '../includes/Theme.js';
import JourneyBar from './journey/JourneyBar.js';
import Icon from './ui/Icon.js';
import Label from './ui/Label.js';
import Tappable from './ui/Tappable.js';

const Tab = memo(function Tab({ routeKey, name, title, icon, isCurrent, navigation }) {
    const colors = useColors();
    const tone = isCurrent ? 'primary' : 'muted';
    function open() {
        // The tab's own stack listens for this, and goes back to its top when the tab is already showing.
        navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
        if (!isCurrent) {
            navigation.navigate(name);
        }
    }
    return (
        <Tappable role="tab" label={title} aria-selected={isCurrent} onPress={open} style={styles.tab}>
            <View style={[styles.pad, isCurrent && { backgroundColor: colors.container }]}>
                <Icon name={icon} size={24} tone={tone} />
            </View>
            <Label size="tiny" centred bold={isCurrent} tone={tone} maxFontSizeMultiplier={1.15}>
                {title}
            </Label>
        </Tappable>
    );
});

export default function TabBar({ state, descriptors, navigation, insets }) {
    const colors = useColors();
    const tab = ({ key, name }, index) => (
        <Tab
            key={key}
            routeKey={key}
            name={name}
            title={descriptors[key].options.title}
            icon={descriptors[key].options.icon}
            isCurrent={index === state.index}
            navigation={navigation}
        />
    );
    const current = state.routes[state.index];
    const sides = { paddingLeft: insets.left, paddingRight: insets.right };
    return (
        <>
            {getFocusedRouteNameFromRoute(current) !== 'Journey' && (
                <View style={sides}>
                    <JourneyBar onPress={() => navigation.navigate(current.name, { screen: 'Journey', pop: true })} />
                </View>
            )}
            <View style={[sides, { backgroundColor: colors.variant, paddingBottom: insets.bottom }]}>
                <View role="tablist" style={styles.tabs}>
                    {state.routes.map(tab)}
                </View>
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    tabs: { flexDirection: 'row', width: '100%', maxWidth: WIDTH.content, alignSelf: 'center' },
    tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACE.s },
    pad: {
        width: 56,
        height: 32,
        borderRadius: RADIUS.round,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden'
    }
});
