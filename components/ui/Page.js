import { useIsFocused, useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useDeferredValue } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBusy } from '../../includes/hooks/useBusy.js';
import { useTextScale } from '../../includes/hooks/useTextScale.js';
import { t } from '../../includes/text/Text.js';
import { SPACE, TOUCH, useColors, WIDTH } from '../../includes/Theme.js';
import { IconButton } from './Buttons.js';
import Label from './Label.js';
import { Row } from './Layout.js';
import OfflinePill from './OfflinePill.js';

export const useHasTwoPanes = () => useWindowDimensions().width >= WIDTH.twoPanes;

/** The part of the screen that no notch, status bar or keyboard covers. Edge to edge, Android resizes nothing itself. */
function ClearArea({ children }) {
    const { top, left, right } = useSafeAreaInsets();
    return (
        <KeyboardAvoidingView
            behavior="padding"
            enabled={useIsFocused()}
            style={[styles.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
        >
            {children}
        </KeyboardAvoidingView>
    );
}

/** A screen's frame: its title bar, with `actions` of `{icon, label, onPress}`, and the offline pill. */
export default function Page({ title, actions = [], fetchedAt, children }) {
    const navigation = useNavigation();
    const { key } = useRoute();
    const isFirst = useNavigationState(state => state.routes[0].key === key);
    // A pushed screen starts to slide in before its content is drawn, and a tab drawn ahead holds nothing up.
    const hasContent = useDeferredValue(true, isFirst && navigation.isFocused());
    const sideWidth = Math.max(1, actions.length) * TOUCH;
    return (
        <ClearArea>
            <View style={styles.bar}>
                <View style={[styles.back, { maxWidth: sideWidth }]}>
                    {!isFirst && <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />}
                </View>
                <Label
                    size="title"
                    bold
                    centred
                    role="heading"
                    aria-level={1}
                    numberOfLines={2}
                    maxFontSizeMultiplier={1.4}
                    style={styles.title}
                >
                    {title}
                </Label>
                <View style={[styles.actions, { width: sideWidth }]}>
                    {actions.map(action => (
                        <IconButton key={action.icon} {...action} />
                    ))}
                </View>
            </View>
            <OfflinePill fetchedAt={fetchedAt} />
            {hasContent && children}
        </ClearArea>
    );
}

const KEYBOARD = { keyboardShouldPersistTaps: 'handled', keyboardDismissMode: 'on-drag' };

function usePullToRefresh(onRefresh) {
    const colors = useColors();
    const [isRefreshing, refresh] = useBusy(onRefresh);
    return (
        onRefresh && (
            <RefreshControl
                refreshing={isRefreshing}
                onRefresh={refresh}
                tintColor={colors.primary}
                colors={[colors.primary]}
                progressBackgroundColor={colors.raised}
            />
        )
    );
}

/** Content that scrolls, and refreshes on a pull if it has `onRefresh`. */
export function Scroller({ onRefresh, children }) {
    return (
        <ScrollView
            {...KEYBOARD}
            refreshControl={usePullToRefresh(onRefresh)}
            style={styles.fill}
            contentContainerStyle={[styles.column, styles.scrolled]}
        >
            {children}
        </ScrollView>
    );
}

/** Content that does not scroll itself. It takes the remaining height if it `fills`, as around a list. */
export const Still = ({ fills = false, isPadded = !fills, children }) => (
    <View style={[styles.column, fills && styles.fill, isPadded && styles.band]}>{children}</View>
);

const LEAST_FITTED_HEIGHT = 430;

/** Controls around a list, fitted to the screen. Where large text or a low screen leaves no room, it all scrolls. */
export function Fitted({ children }) {
    const textScale = useTextScale();
    return (
        <ScrollView
            contentContainerStyle={{ flexGrow: 1, minHeight: LEAST_FITTED_HEIGHT * textScale }}
            alwaysBounceVertical={false}
            {...KEYBOARD}
        >
            <View style={StyleSheet.absoluteFill}>
                <Still fills isPadded>
                    {children}
                </Still>
            </View>
        </ScrollView>
    );
}

/** A long list. Filtering it must show its top, so it does not hold its place when rows change. */
export function LongList({ onRefresh, ...rest }) {
    return (
        <FlashList
            {...KEYBOARD}
            nestedScrollEnabled
            refreshControl={usePullToRefresh(onRefresh)}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.scrolled}
            {...rest}
        />
    );
}

/** A list, with its `detail` beside it where the screen is wide enough. */
export function Panes({ detail, children }) {
    const colors = useColors();
    if (!useHasTwoPanes()) {
        return children;
    }
    return (
        <Row fills style={styles.panes}>
            <View style={[styles.listPane, { borderColor: colors.variant }]}>{children}</View>
            <View style={styles.fill}>{detail}</View>
        </Row>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: SPACE.xs },
    // It grows to balance the actions and centre the title, unless a long title needs the room.
    back: { width: TOUCH, flexGrow: 1000 },
    title: { flexGrow: 1 },
    actions: { flexDirection: 'row' },
    column: { width: '100%', maxWidth: WIDTH.content, alignSelf: 'center', paddingHorizontal: SPACE.l, gap: SPACE.m },
    band: { paddingVertical: SPACE.s },
    scrolled: { paddingBottom: SPACE.xl },
    panes: { alignItems: 'stretch', columnGap: 0 },
    listPane: { width: WIDTH.listPane, maxWidth: '48%', borderRightWidth: 1 }
});
