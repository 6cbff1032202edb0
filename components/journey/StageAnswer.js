import { StyleSheet } from 'react-native';

import { SPACE } from '../../includes/Theme.js';
import Label from '../ui/Label.js';
import { Column, Row } from '../ui/Layout.js';

/** Longer phrases do not fit a small phone in the figure's size. */
const LONGEST_LARGE_PHRASE = 6;

function LargeWords({ answer }) {
    if (typeof answer === 'string') {
        const type =
            answer.length > LONGEST_LARGE_PHRASE ? { size: 'headline' } : { size: 'figure', maxFontSizeMultiplier: 1 };
        return (
            <Label bold centred {...type} style={styles.phrase}>
                {answer}
            </Label>
        );
    }
    const [lead, figure, unit] = answer;
    return (
        <Row gap="xs" wraps centred style={styles.figure}>
            {lead !== '' && <Label size="title">{lead}</Label>}
            <Label bold size="hero">
                {figure}
            </Label>
            <Label size="title">{unit}</Label>
        </Row>
    );
}

/** The one thing that the rider needs now, in the largest type. See `stageWords` for the parts. */
export default function StageAnswer({ before, place, verb, pole, answer, facts, warning }) {
    return (
        <Column accessible aria-live="polite" style={styles.question}>
            {before && (
                <Label centred tone="muted">
                    {before}
                </Label>
            )}
            {place.reading && (
                <Label size="small" centred tone="muted">
                    {place.reading}
                </Label>
            )}
            <Row gap="xs" wraps centred style={styles.figure}>
                <Label size="headline" bold centred>
                    {place.name}
                </Label>
                {verb !== '' && <Label>{verb}</Label>}
            </Row>
            {pole && (
                <Label size="title" bold centred tone="primary">
                    {pole}
                </Label>
            )}
            <LargeWords answer={answer} />
            <Label bold centred>
                {facts}
            </Label>
            {warning && (
                <Label bold centred tone="late">
                    {warning}
                </Label>
            )}
        </Column>
    );
}

const styles = StyleSheet.create({
    question: { paddingVertical: SPACE.xs },
    figure: { alignItems: 'baseline', rowGap: 0 },
    phrase: { paddingVertical: SPACE.m }
});
