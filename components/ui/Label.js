import { StyleSheet, Text } from 'react-native';

import { MOST_TEXT_SCALE } from '../../includes/hooks/useTextScale.js';
import { FONT, usePaints } from '../../includes/Theme.js';

/** Large figures are legible already, and would push everything else off the screen at twice their size. */
const MOST_SCALE = { hero: 1.2, figure: 1.3, headline: 1.6 };

/** All text in the app. `size` names a step of the type scale, and `tone` a colour of the theme. */
export default function Label({ size = 'body', tone = 'text', bold = false, centred = false, style, ...rest }) {
    const { ink } = usePaints();
    return (
        <Text
            maxFontSizeMultiplier={MOST_SCALE[size] ?? MOST_TEXT_SCALE}
            textBreakStrategy={centred ? 'balanced' : 'highQuality'}
            lineBreakStrategyIOS="standard"
            style={[bold ? styles.bold : styles.regular, styles[size], centred && styles.centred, ink[tone], style]}
            {...rest}
        />
    );
}

/** A headline of small words around `Figure`s. It sets their line height, since a phone gives a line just one. */
export const FigureLine = ({ style, ...rest }) => <Label size="headline" style={[styles.words, style]} {...rest} />;

export const Figure = props => <Text style={[styles.bold, styles.amongWords]} {...props} />;

const styles = StyleSheet.create({
    regular: { fontFamily: FONT.regular, includeFontPadding: false, flexShrink: 1 },
    bold: { fontFamily: FONT.bold, includeFontPadding: false, flexShrink: 1 },
    centred: { textAlign: 'center' },
    hero: { fontSize: 64, lineHeight: 76 },
    figure: { fontSize: 40, lineHeight: 50 },
    headline: { fontSize: 22, lineHeight: 30 },
    words: { fontSize: 13 },
    amongWords: { fontSize: 22 },
    title: { fontSize: 18, lineHeight: 26 },
    body: { fontSize: 15, lineHeight: 22 },
    small: { fontSize: 13, lineHeight: 19 },
    tiny: { fontSize: 11, lineHeight: 15 }
});
