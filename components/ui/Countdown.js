import { StyleSheet } from 'react-native';

import { useTicking } from '../../includes/hooks/useTicking.js';
import { countdownLabel, countdownParts } from '../../includes/live/BusStatus.js';
import { t } from '../../includes/text/Text.js';
import Label, { Figure, FigureLine } from './Label.js';
import { Row } from './Layout.js';
import Pill from './Pill.js';

// These watch the clock themselves, so that a tick redraws them and nothing around them.

/** The minutes until a bus as a large figure, or its time if it is far off. */
export default function Countdown({ bus, size }) {
    const [lead, figure, unit] = useTicking(nowMs => countdownParts(bus, nowMs).join()).split(',');
    const isHero = size === 'hero';
    if (!figure && lead === '') {
        return null;
    }
    if (!figure) {
        return isHero ? (
            <Label bold centred size="figure" maxFontSizeMultiplier={1}>
                {lead}
            </Label>
        ) : (
            <Label bold centred size="small" style={styles.rigid}>
                {size === 'figure' ? lead.replace(t('bus.soon'), '$&\n') : lead}
            </Label>
        );
    }
    if (size === 'headline' && unit) {
        return (
            <FigureLine style={styles.rigid}>
                {lead}
                <Figure>{figure}</Figure>
                {unit}
            </FigureLine>
        );
    }
    const isStacked = !unit && !isHero;
    const wordSize = isHero ? 'title' : 'small';
    return (
        <Row gap={isHero ? 'xs' : 'none'} wraps={isHero} style={[styles.figure, isStacked && styles.stacked]}>
            {lead !== '' && (
                <Label size={wordSize} bold={!unit}>
                    {lead}
                </Label>
            )}
            <Label bold size={isStacked ? 'headline' : size} style={styles.number}>
                {figure}
            </Label>
            {unit && <Label size={wordSize}>{unit}</Label>}
        </Row>
    );
}

export function CountdownPill({ bus }) {
    const label = useTicking(nowMs => countdownLabel(bus, nowMs));
    return label && <Pill tone="primary" icon="clock-outline" label={label} />;
}

/** A tappable `Frame` whose sentence for a screen reader, `labelAt(nowMs)`, keeps up with its countdown. */
export function Ticking({ as: Frame, labelAt, ...rest }) {
    return <Frame label={useTicking(labelAt)} {...rest} />;
}

const styles = StyleSheet.create({
    figure: { alignItems: 'baseline', justifyContent: 'center', flexShrink: 0 },
    rigid: { flexShrink: 0 },
    stacked: { flexDirection: 'column', alignItems: 'flex-end' },
    number: { paddingHorizontal: 2 }
});
