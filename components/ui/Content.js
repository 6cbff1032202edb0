import { FlashList } from '@shopify/flash-list';
import { useReducer } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { useBusy } from '../../includes/hooks/useBusy.js';
import { useTextScale } from '../../includes/hooks/useTextScale.js';
import { SPACE, useColors, WIDTH } from '../../includes/Theme.js';
import { Rule } from './Layout.js';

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

/**
 * How far beyond the screen rows are drawn, in px. Drawing ahead would slow the opening of a list, so that waits for
 * the first drag or key. With no distance at all FlashList leaves a gap after an `initialScrollIndex`.
 */
const DRAW_DISTANCE = { atTop: 0, atIndex: 1, scrolling: 250 };

/** By default FlashList fills its first screen two rows at a time, and lays the screen out again after each two. */
const FILL_AT_ONCE = { initialDrawBatchSize: 20 };

/** A long list. Filtering it must show its top, so it does not hold its place when rows change. */
export function LongList({ onRefresh, ...rest }) {
    const [isInUse, startUsing] = useReducer(() => true, false);
    const openingDistance = rest.initialScrollIndex ? DRAW_DISTANCE.atIndex : DRAW_DISTANCE.atTop;
    return (
        <FlashList
            {...KEYBOARD}
            nestedScrollEnabled
            // FlashList makes its scroller an animated one. Its default already is, and would be wrapped twice.
            renderScrollComponent={ScrollView}
            scrollEventThrottle={16}
            overrideProps={FILL_AT_ONCE}
            drawDistance={isInUse ? DRAW_DISTANCE.scrolling : openingDistance}
            onScrollBeginDrag={startUsing}
            onKeyUp={startUsing}
            refreshControl={usePullToRefresh(onRefresh)}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.scrolled}
            {...rest}
        />
    );
}

const HEAD = 'head';

const RuleAfterRow = ({ leadingItem }) => leadingItem !== HEAD && <Rule />;

/**
 * A long list of ruled rows under a tall `head`. The head is the list's first item, because under a
 * ListHeaderComponent FlashList draws a whole screen of rows, however few of them show.
 */
export function HeadedList({ head, rows, renderRow, ...rest }) {
    return (
        <LongList
            data={[HEAD, ...rows]}
            getItemType={item => (item === HEAD ? HEAD : 'row')}
            renderItem={({ item }) => (item === HEAD ? head : renderRow(item))}
            ItemSeparatorComponent={RuleAfterRow}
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
