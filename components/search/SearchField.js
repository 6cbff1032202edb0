import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, TextInput } from 'react-native';

import { SEARCH_TEXT_LENGTH } from '../../functions/common/Limits.js';
import { MOST_TEXT_SCALE } from '../../includes/hooks/useTextScale.js';
import { t } from '../../includes/text/Text.js';
import { FONT, RADIUS, SPACE, TOUCH, useColors } from '../../includes/Theme.js';
import { IconButton } from '../ui/Buttons.js';
import Icon from '../ui/Icon.js';
import Label from '../ui/Label.js';
import { Row } from '../ui/Layout.js';
import Tappable from '../ui/Tappable.js';

const PAUSE_MS = 150;

/** The button stays above the list, so its hint keeps to one line. */
const MOST_HINT_SCALE = 1.2;

/** A search box. It keeps its own text, so a keystroke redraws only the box, and tells `onSearch` when typing pauses. */
export default function SearchField({ hint, autoFocus = false, onSearch }) {
    const colors = useColors();
    const { control } = useForm({ defaultValues: { text: '' } });
    const { value, onChange } = useController({ control, name: 'text' }).field;
    const [input, setInput] = useState(null);
    useEffect(() => {
        const timer = setTimeout(onSearch, PAUSE_MS, value.trim().slice(0, SEARCH_TEXT_LENGTH));
        return () => clearTimeout(timer);
    }, [value, onSearch]);

    function clear() {
        input.clear();
        onChange('');
    }

    // The input has no `value` and no `maxLength`. Either would break off a kana conversion in progress.
    return (
        <Row style={[styles.box, { backgroundColor: colors.variant }]}>
            <Icon name="magnify" tone="muted" />
            <TextInput
                ref={setInput}
                role="searchbox"
                aria-label={hint}
                placeholder={hint}
                placeholderTextColor={colors.muted}
                selectionColor={colors.primary}
                autoFocus={autoFocus}
                autoCapitalize="none"
                enterKeyHint="search"
                disableFullscreenUI
                maxFontSizeMultiplier={MOST_TEXT_SCALE}
                onChangeText={onChange}
                style={[styles.input, { color: colors.text }]}
            />
            {value !== '' && <IconButton icon="close-circle" tone="muted" label={t('search.clear')} onPress={clear} />}
        </Row>
    );
}

/** Looks like the search box, and opens the stop search. */
export function SearchButton({ onPress }) {
    const colors = useColors();
    return (
        <Tappable
            label={t('search.stopHint')}
            onPress={onPress}
            style={[styles.box, { backgroundColor: colors.variant }]}
        >
            <Icon name="magnify" tone="muted" />
            <Label tone="muted" maxFontSizeMultiplier={MOST_HINT_SCALE}>
                {t('search.stopHint')}
            </Label>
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
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: TOUCH,
        paddingVertical: 0,
        fontFamily: FONT.regular,
        fontSize: 16,
        includeFontPadding: false,
        outlineWidth: 0,
        outlineStyle: 'solid'
    }
});
