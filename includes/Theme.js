import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme } from 'react-native-paper';

export const SPACE = { none: 0, xs: 4, s: 8, m: 12, l: 16, xl: 24 };
export const RADIUS = { badge: 8, control: 12, card: 24, round: 999 };
export const TOUCH = 48;
export const WIDTH = { twoPanes: 720, listPane: 380, content: 680 };
export const FONT = { regular: 'NotoSansJP_400Regular', bold: 'NotoSansJP_700Bold' };

const LIGHT = {
    primary: '#28559B',
    onPrimary: '#FFFFFF',
    container: '#D9E3FB',
    background: '#F8F9FD',
    raised: '#F8F9FD',
    variant: '#E6EAF3',
    border: '#C3C9D6',
    text: '#171C24',
    muted: '#4C5565',
    faded: '#687080',
    live: '#1B6334',
    liveFill: '#D8F3DE',
    late: '#7F4B00',
    lateFill: '#FFEDCB',
    alarm: '#B3261E',
    alarmFill: '#FCE4E1'
};

const DARK = {
    primary: '#AFC6FF',
    onPrimary: '#0B2551',
    container: '#1F3C6E',
    background: '#090C12',
    raised: '#161B26',
    variant: '#1D2330',
    border: '#3C4454',
    text: '#EEF1F8',
    muted: '#B3BBCB',
    faded: '#858E9F',
    live: '#9FE3B0',
    liveFill: '#12351D',
    late: '#FFD08A',
    lateFill: '#3B2906',
    alarm: '#FFB4AB',
    alarmFill: '#4A1512'
};

/** A style for each of some tokens, which gives its value to one `property`. */
export const stylesOf = (tokens, property) =>
    StyleSheet.create(Object.fromEntries(Object.entries(tokens).map(([name, value]) => [name, { [property]: value }])));

function buildTheme(tokens, paper, navigation) {
    const { primary, container, background, raised, variant, border, text, muted, alarm } = tokens;
    return {
        paper: {
            ...paper,
            // Each weight is a family of its own, so asking for a weight as well would embolden it twice.
            fonts: configureFonts({ config: { fontFamily: FONT.regular, fontWeight: 'normal', letterSpacing: 0 } }),
            paints: {
                ink: stylesOf(tokens, 'color'),
                fill: stylesOf(tokens, 'backgroundColor'),
                edge: stylesOf(tokens, 'borderColor')
            },
            colors: {
                ...paper.colors,
                ...tokens,
                primaryContainer: container,
                onPrimaryContainer: primary,
                secondaryContainer: container,
                onSecondaryContainer: primary,
                surface: background,
                surfaceVariant: variant,
                onSurface: text,
                onBackground: text,
                onSurfaceVariant: muted,
                outline: border,
                outlineVariant: variant,
                inverseSurface: text,
                inverseOnSurface: background,
                inversePrimary: container,
                error: alarm,
                backdrop: 'rgba(0, 0, 0, 0.55)',
                elevation: {
                    level0: 'transparent',
                    level1: raised,
                    level2: raised,
                    level3: raised,
                    level4: raised,
                    level5: raised
                }
            }
        },
        navigation: {
            ...navigation,
            colors: { ...navigation.colors, primary, background, card: background, text, border }
        }
    };
}

export const THEMES = {
    light: buildTheme(LIGHT, MD3LightTheme, DefaultTheme),
    dark: buildTheme(DARK, MD3DarkTheme, DarkTheme)
};

export const useColors = () => useTheme().colors;

/** The colours as ready styles, such as `ink.muted`, `fill.variant` and `edge.border`, which draw faster than new ones. */
export const usePaints = () => useTheme().paints;
