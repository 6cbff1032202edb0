import { memo, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { spoken } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { RADIUS, SPACE, TOUCH, useColors } from '../../includes/Theme.js';
import Icon from './Icon.js';
import Label from './Label.js';
import { Row } from './Layout.js';
import Tappable from './Tappable.js';

// Segments and Chips take `options` of `{value, label, isLocked}`.

const spokenOption = option => (option.isLocked ? t('lock.spoken', option) : spoken(option.label, option.detail));

/** A few options in one bar. An option may also have a `detail` and a `tone`. */
export function Segments({ options, value, onChange }) {
    const colors = useColors();
    return (
        <View role="tablist" style={[styles.bar, { borderColor: colors.border }]}>
            {options.map((option, at) => (
                <Tappable
                    key={option.value}
                    role="tab"
                    label={spokenOption(option)}
                    aria-selected={option.value === value}
                    onPress={() => onChange(option.value)}
                    style={[
                        styles.segment,
                        at > 0 && styles.divided,
                        { borderColor: colors.border },
                        option.value === value && { backgroundColor: colors.container }
                    ]}
                >
                    <Row gap="xs" wraps centred>
                        {option.isLocked && <Icon name="lock-outline" size={13} tone="muted" />}
                        <Label centred bold={option.value === value} tone={option.tone} maxFontSizeMultiplier={1.5}>
                            {option.label}
                        </Label>
                    </Row>
                    {option.detail && (
                        <Label size="tiny" centred tone="muted">
                            {option.detail}
                        </Label>
                    )}
                </Tappable>
            ))}
        </View>
    );
}

const Chip = memo(function Chip({ value, label, isLocked, isChosen, onChange }) {
    const colors = useColors();
    const outline = isChosen
        ? { backgroundColor: colors.container, borderColor: colors.container }
        : { borderColor: colors.border };
    return (
        <Tappable
            role="tab"
            label={spokenOption({ label, isLocked })}
            aria-selected={isChosen}
            onPress={() => onChange(value)}
            style={styles.target}
        >
            <View style={[styles.chip, outline]}>
                {isLocked && <Icon name="lock-outline" size={13} tone="muted" />}
                <Label bold={isChosen} tone={isChosen ? 'primary' : 'text'}>
                    {label}
                </Label>
            </View>
        </Tappable>
    );
});

const USUAL_CHIP_WIDTH = 80;

/** Tabs that scroll sideways. An arrow says so, as the edge may fall between two of them. */
function Strip({ children }) {
    // Until they are measured these are estimates, which give a long strip its arrow from the start.
    const [room, setRoom] = useState(useWindowDimensions().width);
    const [length, setLength] = useState(children.length * USUAL_CHIP_WIDTH);
    return (
        <Row gap="none" isRigid onLayout={event => setRoom(event.nativeEvent.layout.width)}>
            <ScrollView
                onContentSizeChange={width => setLength(width)}
                horizontal
                keyboardShouldPersistTaps="handled"
                role="tablist"
                showsHorizontalScrollIndicator={false}
                style={styles.strip}
                contentContainerStyle={styles.chips}
            >
                {children}
            </ScrollView>
            {length > room && <Icon name="chevron-right" size={20} tone="muted" />}
        </Row>
    );
}

/** Any number of options in a strip. */
export function Chips({ options, value: chosen, onChange }) {
    return (
        <Strip>
            {options.map(({ value, label, isLocked }) => (
                <Chip
                    key={value}
                    value={value}
                    label={label}
                    isLocked={isLocked}
                    isChosen={value === chosen}
                    onChange={onChange}
                />
            ))}
        </Strip>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
    segment: { flex: 1, minHeight: TOUCH, alignItems: 'center', justifyContent: 'center', padding: SPACE.xs },
    divided: { borderLeftWidth: 1 },
    strip: { flexGrow: 0 },
    chips: { gap: SPACE.s },
    target: { minHeight: TOUCH, justifyContent: 'center', borderRadius: RADIUS.control },
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.xs,
        borderWidth: 1,
        borderRadius: RADIUS.control,
        paddingHorizontal: 14,
        paddingVertical: 6
    }
});
