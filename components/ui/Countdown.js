import { StyleSheet } from 'react-native';

import { useTextScale } from '../../includes/hooks/useTextScale.js';
import { useTicking } from '../../includes/hooks/useTicking.js';
import { countdownParts } from '../../includes/live/BusStatus.js';
import Label, { Figure, FigureLine } from './Label.js';
import { Column, Row } from './Layout.js';

// These watch the clock themselves, so that a tick redraws them and nothing around them.

/** More characters than this do not fit across a narrow phone in the figure's size. */
const LONGEST_FIGURE_WORDS = 6;

/** In a row, such long words take two lines of this width, in px, to leave room for the bus's sign. */
const FOLDED_WIDTH = 56;

const isClockTime = figure => figure.includes(':');

function HeroCountdown({ lead, figure, unit }) {
    if (!figure) {
        const isLong = lead.length > LONGEST_FIGURE_WORDS;
        return (
            <Label bold centred size={isLong ? 'headline' : 'figure'} maxFontSizeMultiplier={isLong ? 1.6 : 1}>
                {lead}
            </Label>
        );
    }
    return (
        <Row gap="xs" wraps style={styles.hero}>
            {lead !== '' && (
                <Label size="title" bold={isClockTime(figure)}>
                    {lead}
                </Label>
            )}
            <Label bold size="hero" style={styles.number}>
                {figure}
            </Label>
            <Label size="title">{unit}</Label>
        </Row>
    );
}

function RowWords({ words }) {
    const maxWidth = FOLDED_WIDTH * useTextScale();
    return (
        <Label bold size="small" style={[styles.rigid, words.length > LONGEST_FIGURE_WORDS && { maxWidth }]}>
            {words}
        </Label>
    );
}

const RowFigure = ({ lead, figure, unit }) => (
    <FigureLine style={styles.rigid}>
        {lead}
        <Figure>{figure}</Figure>
        {unit}
    </FigureLine>
);

function RowCountdown({ lead, figure, unit }) {
    if (!figure) {
        return <RowWords words={lead} />;
    }
    return lead && isClockTime(figure) ? (
        <Column style={[styles.rigid, styles.stacked]}>
            <Label bold size="small">
                {lead}
            </Label>
            <RowFigure figure={figure} unit={unit} />
        </Column>
    ) : (
        <RowFigure lead={lead} figure={figure} unit={unit} />
    );
}

/** The minutes until a bus as a large figure, or its time if it is far off. Its `size` is `hero`, or `headline` in a row. */
export default function Countdown({ bus, size }) {
    const [lead, figure, unit] = useTicking(nowMs => countdownParts(bus, nowMs).join()).split(',');
    const Parts = size === 'hero' ? HeroCountdown : RowCountdown;
    return lead || figure ? <Parts lead={lead} figure={figure} unit={unit} /> : null;
}

/** A tappable `Frame` whose sentence for a screen reader, `labelAt(nowMs)`, keeps up with its countdown. */
export function Ticking({ as: Frame, labelAt, ...rest }) {
    return <Frame label={useTicking(labelAt)} {...rest} />;
}

const styles = StyleSheet.create({
    hero: { alignItems: 'baseline', justifyContent: 'center', flexShrink: 0 },
    rigid: { flexShrink: 0 },
    stacked: { alignItems: 'flex-end' },
    number: { paddingHorizontal: 2 }
});
