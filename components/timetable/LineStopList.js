import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { lineColor } from '../../includes/LineColors.js';
import { statusOfDelay } from '../../includes/live/BusStatus.js';
import { clockTime, dotted, duration } from '../../includes/text/Format.js';
import { boundFor } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import { RADIUS, SPACE, useColors } from '../../includes/Theme.js';
import { LongList } from '../ui/Content.js';
import { Column, Row } from '../ui/Layout.js';
import ListRow from '../ui/ListRow.js';
import Pill from '../ui/Pill.js';

/** A course's Stops, with the minutes from the rider's own, and with clock times if it is one bus's. */
export default function LineStopList({ answer: { line, stops, hereIndex, buses } }) {
    const navigation = useNavigation();
    const colors = useColors();
    const color = lineColor(line);
    const start = hereIndex ?? 0;
    const rideTo = stop => duration(stop.minutesFromStart - stops[start].minutesFromStart);
    const timeAt = (stop, index) => t(index > start ? 'bus.arrives' : 'bus.departs', { time: clockTime(stop.time) });

    const row = ({ item: stop, index }) => (
        <View style={styles.row}>
            <View style={styles.rail}>
                <View style={[styles.lineAbove, index > 0 && { backgroundColor: color }]} />
                <View
                    style={[
                        styles.ring,
                        { borderColor: color, backgroundColor: index === hereIndex ? color : colors.background }
                    ]}
                />
                <View style={[styles.lineBelow, index < stops.length - 1 && { backgroundColor: color }]} />
            </View>
            <Column fills>
                <ListRow
                    title={stop.name}
                    detail={dotted(
                        stop.time && timeAt(stop, index),
                        index === hereIndex && t('map.thisStop'),
                        stop.pole,
                        index > start && !stop.isSkipped && t('map.ride', { time: rideTo(stop) })
                    )}
                    note={stop.isSkipped && t('bus.skipped')}
                    onPress={() => navigation.push('StopApproach', { stopId: stop.id, stopName: stop.name })}
                />
                {buses
                    .filter(bus => bus.reachedIndex === index)
                    .map(bus => (
                        <Row key={bus.tripId} wraps accessible style={styles.bus}>
                            <Pill
                                tone="primary"
                                icon="bus"
                                label={t('map.busHere', { destination: boundFor(bus.headsign) })}
                            />
                            <Pill {...statusOfDelay(bus.delayMinutes)} />
                        </Row>
                    ))}
            </Column>
        </View>
    );
    return <LongList data={stops} renderItem={row} initialScrollIndex={start > 5 ? start - 3 : undefined} />;
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    rail: { width: 28, alignItems: 'center' },
    lineAbove: { width: 4, height: 20 },
    lineBelow: { width: 4, flex: 1 },
    ring: { width: 16, height: 16, borderWidth: 3, borderRadius: RADIUS.round },
    bus: { paddingLeft: SPACE.s, paddingBottom: SPACE.xs }
});
