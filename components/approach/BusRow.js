import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { briefStatuses, unnumberedName } from '../../includes/buses/BusWords.js';
import { dotted, fareLabel, spoken } from '../../includes/text/Format.js';
import { poleName } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import { RADIUS, SPACE } from '../../includes/Theme.js';
import BusSummary, { spokenSummary } from '../buses/BusSummary.js';
import { Ticking } from '../ui/Countdown.js';
import Label from '../ui/Label.js';
import Tappable from '../ui/Tappable.js';

/**
 * A bus on a board, with its arrival if it is a ride. `warnings` are further statuses. `isAmongLive` is for a stop
 * where other lines have live data, so that a line without it has to say so.
 */
export default memo(function BusRow({ bus, line, warnings, isAmongLive, onOpen }) {
    const fare = bus.arriveAt && fareLabel(bus.fareYen, bus.lowestFareYen);
    const summary = {
        bus,
        line,
        detail: dotted(poleName(bus), fare, unnumberedName(line)),
        statuses: [...briefStatuses(bus), ...warnings]
    };
    const wordsAt = spokenSummary(summary);
    const noLive = isAmongLive && !line.hasRealtime && t('approach.noLive');
    return (
        <Ticking
            as={Tappable}
            labelAt={nowMs => spoken(wordsAt(nowMs), noLive)}
            onPress={() => onOpen({ bus, line })}
            style={styles.row}
        >
            <BusSummary {...summary} />
            {noLive && (
                <Label size="tiny" tone="muted">
                    {noLive}
                </Label>
            )}
        </Ticking>
    );
});

const styles = StyleSheet.create({
    row: { gap: SPACE.xs, padding: SPACE.s, paddingBottom: SPACE.m, borderRadius: RADIUS.control }
});
