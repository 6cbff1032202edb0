import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { range } from '../../functions/common/Lists.js';
import { isoOfMinute } from '../../functions/common/Time.js';
import { useTextScale } from '../../includes/hooks/useTextScale.js';
import { signOf } from '../../includes/live/BusStatus.js';
import { clockTime, dotted } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { RADIUS, SPACE, useColors } from '../../includes/Theme.js';
import { Button } from '../ui/Buttons.js';
import Icon from '../ui/Icon.js';
import Label from '../ui/Label.js';
import { Column, Row } from '../ui/Layout.js';
import Pill from '../ui/Pill.js';

/** With more stops ahead than this, those between the next two and the last are folded away. */
const MOST_UNFOLDED = 4;

/** `above` and `below` are the tones of the rail on either side of the mark. */
function TrackRow({ time, above, below, mark, children }) {
    const colors = useColors();
    return (
        <Row style={styles.row}>
            <Label size="small" tone="muted" style={[styles.time, { width: 38 * useTextScale() }]}>
                {time}
            </Label>
            <View style={styles.rail}>
                <View style={[styles.line, { backgroundColor: colors[above] }]} />
                {mark}
                <View style={[styles.line, { backgroundColor: colors[below] }]} />
            </View>
            <Row fills apart wraps style={styles.words}>
                {children}
            </Row>
        </Row>
    );
}

function StopRow({ leg: { calls, rides, rideStarts }, guidance, at, isTop }) {
    const colors = useColors();
    const { nextCall, passed, isEstimate, minutes } = guidance;
    const [isNext, isLast] = [at === nextCall, at === calls.length - 1];
    const hasBus = at === nextCall - 1 && !isEstimate;
    // Only a stop that is known to be behind is drawn so.
    const toneAfter = call => (call < passed ? 'border' : 'primary');
    const dot = { borderColor: colors[toneAfter(at)], backgroundColor: isLast ? colors.primary : colors.background };
    const hasTwin = [at - 1, at + 1].some(other => calls[other]?.name === calls[at].name);
    const goesOnAs = at > 0 && rides[rideStarts.indexOf(at)];
    return (
        <TrackRow
            time={at > passed && clockTime(isoOfMinute(minutes[at]))}
            above={!isTop && toneAfter(at - 1)}
            below={!isLast && toneAfter(at)}
            mark={
                hasBus ? (
                    <View style={[styles.bus, { backgroundColor: colors.primary }]}>
                        <Icon name="bus" size={18} tone="onPrimary" />
                    </View>
                ) : (
                    <View style={[styles.dot, dot]} />
                )
            }
        >
            <Column style={styles.name}>
                <Label bold={isNext || isLast} tone={at <= passed ? 'muted' : 'text'}>
                    {dotted(calls[at].name, hasTwin && calls[at].pole)}
                </Label>
                {isNext && !isLast && calls[at].reading && (
                    <Label size="tiny" tone="muted">
                        {calls[at].reading}
                    </Label>
                )}
                {goesOnAs && (
                    <Label size="small" tone="muted">
                        {t('journey.stayAboard', { sign: signOf(goesOnAs, goesOnAs.line) })}
                    </Label>
                )}
            </Column>
            {isLast ? (
                <Pill tone="primary" label={t('journey.alightMark')} />
            ) : (
                isNext && <Pill label={t(isEstimate ? 'journey.nextEstimate' : 'journey.next')} />
            )}
        </TrackRow>
    );
}

/** The stops from just behind the bus to the rider's. */
export default function StopTrack({ leg, guidance }) {
    const [isUnfolded, setUnfolded] = useState(false);
    if (leg.hasEndsOnly) {
        return (
            <Label size="small" centred tone="muted">
                {t('journey.endsOnly')}
            </Label>
        );
    }
    const { nextCall, stopsLeft } = guidance;
    const [first, last] = [Math.max(0, nextCall - 2), leg.calls.length - 1];
    const foldedCount = isUnfolded || stopsLeft <= MOST_UNFOLDED ? 0 : stopsLeft - 3;
    const row = at => <StopRow key={at} leg={leg} guidance={guidance} at={at} isTop={at === first} />;
    return (
        <Column>
            {range(first, last - foldedCount).map(row)}
            {foldedCount > 0 && (
                <TrackRow above="primary" below="primary">
                    <Button
                        kind="quiet"
                        icon="chevron-down"
                        label={t('journey.moreStops', { stops: foldedCount })}
                        onPress={() => setUnfolded(true)}
                    />
                </TrackRow>
            )}
            {row(last)}
        </Column>
    );
}

const styles = StyleSheet.create({
    row: { alignItems: 'stretch', minHeight: 40, flexShrink: 0 },
    time: { alignSelf: 'center', flexShrink: 0 },
    rail: { width: 28, alignItems: 'center' },
    line: { width: 4, flex: 1 },
    dot: { width: 14, height: 14, borderWidth: 3, borderRadius: RADIUS.round },
    bus: { width: 28, height: 28, borderRadius: RADIUS.round, alignItems: 'center', justifyContent: 'center' },
    words: { alignContent: 'center', paddingLeft: SPACE.xs, paddingVertical: 2 },
    name: { flexShrink: 1 }
});
