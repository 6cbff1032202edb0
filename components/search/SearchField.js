import { useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { SEARCH_TEXT_LENGTH } from '../../functions/common/Limits.js';
import { MOST_TEXT_SCALE } from '../../includes/hooks/useTextScale.js';
import { t } from '../../includes/text/Text.js';
import { FONT, RADIUS, SPACE, TOUCH, useColors, usePaints } from '../../includes/Theme.js';
import { IconButton } from '../ui/Buttons.js';
import Icon from '../ui/Icon.js';
import Label from '../ui/Label.js';
import { Row } from '../ui/Layout.js';
import Tappable from '../ui/Tappable.js';

const PAUSE_MS = 150;

/** The box stays above the list, so its hint grows little. It wraps, where an input's own placeholder is cut off. */
const Hint = props => <Label tone="muted" maxFontSizeMultiplier={1.2} {...props} />;

/** A search box. It keeps its own text, so a keystroke redraws only the box, and tells `onSearch` when typing pauses. */
export default function SearchField({ hint, autoFocus = false, onSearch }) {
    const colors = useColors();
    const { ink, fill } = usePaints();
    const [value, setValue] = useState('');
    const input = useRef(null);
    useEffect(() => {
        const timer = setTimeout(onSearch, PAUSE_MS, value.trim().slice(0, SEARCH_TEXT_LENGTH));
        return () => clearTimeout(timer);
    }, [value, onSearch]);

    function clear() {
        input.current.clear();
        setValue('');
    }

    // The input has no `value` and no `maxLength`. Either would break off a kana conversion in progress.
    return (
        <Row style={[styles.box, fill.variant]}>
            <Icon name="magnify" tone="muted" />
            <View style={styles.field}>
                {value === '' && <Hint aria-hidden>{hint}</Hint>}
                <TextInput
                    ref={input}
                    role="searchbox"
                    aria-label={hint}
                    selectionColor={colors.primary}
                    autoFocus={autoFocus}
                    autoCapitalize="none"
                    enterKeyHint="search"
                    disableFullscreenUI
                    maxFontSizeMultiplier={MOST_TEXT_SCALE}
                    onChangeText={setValue}
                    style={[styles.input, ink.text]}
                />
            </View>
            {value !== '' && <IconButton icon="close-circle" tone="muted" label={t('search.clear')} onPress={clear} />}
        </Row>
    );
}

/** Looks like the search box, and opens the stop search. */
export function SearchButton({ onPress }) {
    const { fill } = usePaints();
    return (
        <Tappable label={t('search.stopHint')} onPress={onPress} style={[styles.box, fill.variant]}>
            <Icon name="magnify" tone="muted" />
            <Hint>{t('search.stopHint')}</Hint>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        flexShrink: 0,
        gap: SPACE.s,
        minHeight: TOUCH + 2,
        paddingLeft: SPACE.l,
        paddingRight: SPACE.xs,
        borderRadius: RADIUS.card + 2
    },
    field: { flex: 1, minHeight: TOUCH, justifyContent: 'center' },
    input: {
        position: 'absolute',
        width: '100%',
        height: '100%',
        padding: 0,
        fontFamily: FONT.regular,
        fontSize: 16,
        includeFontPadding: false,
        outlineWidth: 0,
        outlineStyle: 'solid'
    }
});
