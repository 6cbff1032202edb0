import { StyleSheet, View } from 'react-native';

import { spoken } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { RADIUS, useColors } from '../../includes/Theme.js';
import Icon from '../ui/Icon.js';
import Label from '../ui/Label.js';

const BUS_SIZE = 30;

function trackOf({ stopsAway, previousStops, lastReachedStop }, stopName) {
    const isFar = stopsAway > previousStops.length;
    const before = isFar ? [lastReachedStop, ...previousStops.slice(1)] : previousStops.slice(-Math.max(2, stopsAway));
    return { names: [...before, stopName], busAt: isFar ? 0 : before.length - stopsAway, isFar };
}

export function spokenTrack(approach, stopName) {
    const { names, busAt } = trackOf(approach, stopName);
    return t('approach.spokenTrack', { names: spoken(...names), reached: names[busAt] });
}

/** The last stops before this one, with the bus at the one it has reached. A dotted stretch stands for stops left out. */
export default function BusTrack({ approach, stopName }) {
    const colors = useColors();
    const { names, busAt, isFar } = trackOf(approach, stopName);
    const here = names.length - 1;

    function stretch(from) {
        if (from < 0 || from === here) {
            return <View style={styles.stretch} />;
        }
        const fill = { backgroundColor: from < busAt ? colors.border : colors.primary };
        const isDotted = isFar && from === 0;
        return (
            <View style={[styles.stretch, !isDotted && fill]}>
                {isDotted && [0, 1, 2].map(dot => <View key={dot} style={[styles.dot, fill]} />)}
            </View>
        );
    }

    return (
        <View style={styles.track} aria-hidden>
            {names.map((name, at) => (
                <View key={at} style={styles.stop}>
                    <View style={styles.rail}>
                        {stretch(at - 1)}
                        {at === busAt ? (
                            <View style={[styles.bus, { backgroundColor: colors.primary }]}>
                                <Icon name="bus" size={18} tone="onPrimary" />
                            </View>
                        ) : (
                            <View
                                style={[
                                    styles.pole,
                                    { borderColor: colors.primary },
                                    at === here && { backgroundColor: colors.primary }
                                ]}
                            />
                        )}
                        {stretch(at)}
                    </View>
                    <Label size="tiny" tone="muted" centred numberOfLines={3} style={styles.name}>
                        {name}
                    </Label>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    track: { flexDirection: 'row', marginTop: 4 },
    stop: { flex: 1 },
    rail: { flexDirection: 'row', alignItems: 'center', height: BUS_SIZE },
    stretch: { flex: 1, height: 4, flexDirection: 'row', justifyContent: 'space-around' },
    dot: { width: 4, borderRadius: RADIUS.round },
    pole: { width: 16, height: 16, borderWidth: 3, borderRadius: RADIUS.round },
    bus: {
        width: BUS_SIZE,
        height: BUS_SIZE,
        borderRadius: RADIUS.round,
        alignItems: 'center',
        justifyContent: 'center'
    },
    name: { paddingHorizontal: 2, paddingTop: 2 }
});
