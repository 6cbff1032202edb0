import { FlashList } from '@shopify/flash-list';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { useBusy } from '../../includes/hooks/useBusy.js';
import { useTextScale } from '../../includes/hooks/useTextScale.js';
import { SPACE, useColors, WIDTH } from '../../includes/Theme.js';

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

/** Content that scrolls, and refreshes on a pull if it has `onRefresh`. Text alone takes the keyboard's focus itself. */
export function Scroller({ onRefresh, isTextOnly = false, children }) {
    return (
        <ScrollView
            {...KEYBOARD}
            refreshControl={usePullToRefresh(onRefresh)}
            tabIndex={isTextOnly ? 0 : undefined}
            style={styles.fill}
            contentContainerStyle={[styles.column, styles.scrolled]}
        >
            {children}
        </ScrollView>
    );
}

/** Content that does not scroll itself. It takes the remaining height if it `fills`, as around a list. */
export const Fixed = ({ fills = false, isPadded = !fills, children }) => (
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
                <Fixed fills isPadded>
                    {children}
                </Fixed>
            </View>
        </ScrollView>
    );
}

/** In pixels past the fold. FlashList's own default draws more hidden rows than shown ones when a list opens. */
const DRAWN_AHEAD = 100;

/** A long list. Filtering it must show its top, so it does not hold its place when rows change. */
export function LongList({ onRefresh, ...rest }) {
    return (
        <FlashList
            {...KEYBOARD}
            nestedScrollEnabled
            drawDistance={DRAWN_AHEAD}
            refreshControl={usePullToRefresh(onRefresh)}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.scrolled}
            {...rest}
        />
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    column: { width: '100%', maxWidth: WIDTH.content, alignSelf: 'center', paddingHorizontal: SPACE.l, gap: SPACE.m },
    band: { paddingVertical: SPACE.s },
    scrolled: { paddingBottom: SPACE.xl }
});
