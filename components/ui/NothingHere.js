import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, useColors } from '../../includes/Theme.js';
import Icon from './Icon.js';
import Label from './Label.js';

/** Says why there is nothing to show. Its children are the buttons that lead on. */
export default function NothingHere({ icon, title, text, children }) {
    const colors = useColors();
    return (
        <View style={styles.frame}>
            <View style={[styles.disc, { backgroundColor: colors.container }]}>
                <Icon name={icon} size={32} tone="primary" />
            </View>
            {title && (
                <Label size="title" bold centred>
                    {title}
                </Label>
            )}
            {text && (
                <Label tone="muted" centred>
                    {text}
                </Label>
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { alignItems: 'center', gap: SPACE.m, paddingVertical: SPACE.xl },
    disc: { padding: SPACE.l, borderRadius: RADIUS.round }
});
