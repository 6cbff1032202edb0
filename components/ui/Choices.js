import { memo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { sumOf } from '../../functions/common/Lists.js';
import { useTextScale } from '../../includes/hooks/useTextScale.js';
import { spoken } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { RADIUS, SPACE, TOUCH, usePaints } from '../../includes/Theme.js';
import Icon from './Icon.js';
import Label from './Label.js';
import { Row } from './Layout.js';
import Tappable from './Tappable.js';

// Segments and Chips take `options` of `{value, label, isLocked}`.

const spokenOption = option => (option.isLocked ? t('lock.spoken', option) : spoken(option.label, option.detail));

/** An option's words, after a lock if it `isLocked`. `style` is for the two together. */
function OptionLabel({ isLocked, style, ...rest }) {
    return isLocked ? (
        <Row gap="xs" wraps centred style={style}>
            <Icon name="lock-outline" size={13} tone="muted" />
            <Label centred {...rest} />
        </Row>
    ) : (
        <Label centred style={style} {...rest} />
    );
}

/** A few options in one bar. An option may also have a `detail` and a `tone`. */
export function Segments({ options, value, onChange }) {
    const { fill, edge } = usePaints();
    return (
        <View role="tablist" style={[styles.bar, edge.border]}>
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
                        edge.border,
                        option.value === value && fill.container
                    ]}
                >
                    <OptionLabel
                        isLocked={option.isLocked}
                        bold={option.value === value}
                        tone={option.tone}
                        maxFontSizeMultiplier={1.5}
                    >
                        {option.label}
                    </OptionLabel>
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
    const { fill, edge } = usePaints();
    return (
        <Tappable
            role="tab"
            label={spokenOption({ label, isLocked })}
            aria-selected={isChosen}
            onPress={() => onChange(value)}
            style={styles.target}
        >
            <OptionLabel
                isLocked={isLocked}
                bold={isChosen}
                tone={isChosen ? 'primary' : 'text'}
                style={[styles.chip, isChosen ? [fill.container, edge.container] : edge.border]}
            >
                {label}
            </OptionLabel>
        </Tappable>
    );
});

/** In px: a full-width character, and all that is around a chip's label, including the gap to the next. */
const CHIP = { character: 15, frame: 38 };

/** About how much of a strip a chip takes. Latin letters and digits are half as wide as the rest. */
const widthOfChip = ({ label }, textScale) =>
    CHIP.frame + CHIP.character * textScale * sumOf([...label], character => (character <= '~' ? 0.5 : 1));

/** How many chips of these `widths` fill the screen, with one more beyond its edge for the focus to move to. */
function countToFill(widths, screenWidth) {
    let filled = 0;
    return widths.filter(width => (filled += width) < screenWidth).length + 2;
}

/**
 * Any number of options in a strip that scrolls sideways. An arrow says so, as the edge may fall between two of them.
 * Those beyond the edge are drawn once it moves.
 */
export function Chips({ options, value: chosen, onChange }) {
    const screenWidth = useWindowDimensions().width;
    const textScale = useTextScale();
    const widths = options.map(option => widthOfChip(option, textScale));
    const [drawsAll, setDrawsAll] = useState(false);
    const drawn = drawsAll ? options : options.slice(0, countToFill(widths, screenWidth));

    // Until they are measured these are estimates, which give a long strip its arrow from the start.
    const estimates = { room: screenWidth - 2 * SPACE.l, length: sumOf(widths, width => width) - SPACE.s };
    const sizes = useRef(estimates);
    const [hasArrow, setHasArrow] = useState(estimates.length > estimates.room);
    function measured(size) {
        const { room, length } = Object.assign(sizes.current, size);
        setHasArrow(length > room);
        // If the estimates were too large, the strip could never be moved.
        if (length <= room && drawn.length < options.length) {
            setDrawsAll(true);
        }
    }

    return (
        <Row gap="none" isRigid onLayout={event => measured({ room: event.nativeEvent.layout.width })}>
            <ScrollView
                onContentSizeChange={length => measured({ length })}
                onScroll={() => setDrawsAll(true)}
                horizontal
                keyboardShouldPersistTaps="handled"
                role="tablist"
                showsHorizontalScrollIndicator={false}
                style={styles.strip}
                contentContainerStyle={styles.chips}
            >
                {drawn.map(({ value, label, isLocked }) => (
                    <Chip
                        key={value}
                        value={value}
                        label={label}
                        isLocked={isLocked}
                        isChosen={value === chosen}
                        onChange={onChange}
                    />
                ))}
            </ScrollView>
            {hasArrow && <Icon name="chevron-right" size={20} tone="muted" />}
        </Row>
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
        borderWidth: 1,
        borderRadius: RADIUS.control,
        paddingHorizontal: 14,
        paddingVertical: 6,
        overflow: 'hidden'
    }
});
