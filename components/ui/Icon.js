import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';

import { usePaints } from '../../includes/Theme.js';

/** A glyph of the icon font. App has loaded that, so the library's own component, which would wait for it, is spared. */
export default memo(function Icon({ name, size = 22, tone = 'text', color }) {
    const { ink } = usePaints();
    const codePoint = MaterialCommunityIcons.glyphMap[name];
    return (
        <Text
            aria-hidden
            allowFontScaling={false}
            selectable={false}
            style={[styles.glyph, color ? { color } : ink[tone], styles[size] ?? { fontSize: size }]}
        >
            {codePoint && String.fromCodePoint(codePoint)}
        </Text>
    );
});

const styles = StyleSheet.create({
    glyph: { fontFamily: MaterialCommunityIcons.getFontFamily() },
    18: { fontSize: 18 },
    20: { fontSize: 20 },
    22: { fontSize: 22 },
    24: { fontSize: 24 }
});
