import { StyleSheet } from 'react-native';

import { metersApart } from '../../functions/common/Geo.js';
import { useTextScale } from '../../includes/hooks/useTextScale.js';
import { distanceLabel, neighboursLabel, operatorsLabel, readingLabel } from '../../includes/search/StopWords.js';
import { useServices } from '../../includes/Services.js';
import { spoken } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import Icon from '../ui/Icon.js';
import Label from '../ui/Label.js';
import { Column, Row } from '../ui/Layout.js';
import RowFrame from '../ui/RowFrame.js';

/** With less room for the name than this, the distance goes below it. */
const LEAST_NAME_WIDTH = 90;

/** A Stop to pick, with its distance from its landmark or else from `position`. Picking it makes it a recent one. */
export default function StopRow({ stop, position, leadsOn = false, onPick }) {
    const { recentStops } = useServices();
    const nameWidth = LEAST_NAME_WIDTH * useTextScale();
    const meters = stop.landmarkMeters ?? (position && metersApart(position, stop));
    const distance = meters >= 0 && distanceLabel(meters);
    const [reading, neighbours] = [readingLabel(stop), neighboursLabel(stop)];
    const about = [stop.municipality, operatorsLabel(stop)].filter(Boolean);

    function pick() {
        onPick(stop);
        recentStops.remember(stop);
    }

    return (
        <RowFrame
            label={spoken(
                stop.name,
                reading,
                distance,
                neighbours,
                ...about,
                stop.hasRealtime && t('search.hasRealtime')
            )}
            onPress={pick}
        >
            <Icon name="bus-stop" tone="primary" />
            <Column fills>
                <Row wraps style={styles.baseline}>
                    <Row wraps style={[styles.baseline, { flexGrow: 1, flexBasis: nameWidth }]}>
                        <Label bold>{stop.name}</Label>
                        {reading && (
                            <Label size="tiny" tone="muted">
                                {reading}
                            </Label>
                        )}
                    </Row>
                    {distance && <Label size="small">{distance}</Label>}
                </Row>
                {neighbours && <Label size="small">{neighbours}</Label>}
                <Row wraps style={styles.baseline}>
                    {about.map(words => (
                        <Label key={words} size="small" tone="muted">
                            {words}
                        </Label>
                    ))}
                </Row>
            </Column>
            {stop.hasRealtime && <Icon name="access-point" size={18} tone="live" />}
            {leadsOn && <Icon name="chevron-right" size={20} tone="muted" />}
        </RowFrame>
    );
}

const styles = StyleSheet.create({
    baseline: { alignItems: 'baseline', rowGap: 0 }
});
