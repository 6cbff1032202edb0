import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { RADIUS, SPACE, TOUCH, useColors, usePaints } from '../../includes/Theme.js';
import Icon from './Icon.js';
import Label from './Label.js';
import Tappable from './Tappable.js';

const KINDS = {
    main: { fill: 'primary', tone: 'onPrimary' },
    tonal: { fill: 'container', tone: 'primary' },
    outlined: { tone: 'text', isOutlined: true },
    plain: { tone: 'primary' },
    quiet: { tone: 'muted', isSmall: true },
    danger: { tone: 'alarm' }
};

/** Unlike Paper's button, this one is 48 px high and wraps its label when the text is large. */
export function Button({
    label,
    spokenLabel = label,
    icon,
    kind = 'tonal',
    isBusy = false,
    disabled = false,
    fills = false,
    onPress
}) {
    const colors = useColors();
    const paints = usePaints();
    const { fill, tone, isSmall, isOutlined } = KINDS[kind];
    return (
        <Tappable
            label={spokenLabel}
            disabled={disabled || isBusy}
            onPress={() => onPress()}
            style={[
                styles.button,
                !fill && styles.bare,
                isSmall && styles.small,
                isOutlined && styles.outlined,
                fills && styles.fills,
                paints.fill[fill],
                paints.edge.border
            ]}
        >
            {isBusy ? (
                <ActivityIndicator size={18} color={colors[tone]} aria-hidden />
            ) : (
                icon && <Icon name={icon} size={18} tone={tone} />
            )}
            <Label size={isSmall ? 'small' : 'body'} bold={!isSmall} centred tone={tone} maxFontSizeMultiplier={1.5}>
                {label}
            </Label>
        </Tappable>
    );
}

export function IconButton({ icon, tone, ...rest }) {
    return (
        <Tappable style={styles.round} {...rest}>
            <Icon name={icon} size={24} tone={tone} />
        </Tappable>
    );
}

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACE.s,
        minHeight: TOUCH,
        maxWidth: '100%',
        paddingHorizontal: 20,
        paddingVertical: SPACE.s,
        borderRadius: RADIUS.card
    },
    bare: { paddingHorizontal: SPACE.m },
    small: { paddingHorizontal: 0, gap: SPACE.xs, borderRadius: RADIUS.control },
    outlined: { borderWidth: 1, borderRadius: RADIUS.control },
    fills: { flex: 1 },
    round: { width: TOUCH, height: TOUCH, borderRadius: RADIUS.round, alignItems: 'center', justifyContent: 'center' }
});
