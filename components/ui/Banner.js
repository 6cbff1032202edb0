import { StyleSheet } from 'react-native';

import { RADIUS, SPACE, useColors } from '../../includes/Theme.js';
import { Button } from './Buttons.js';
import Icon from './Icon.js';
import Label from './Label.js';
import { Column, Row } from './Layout.js';
import { TONES } from './Pill.js';

/** A message inside a screen, with an `action` of `{label, onPress}` if the rider can do something about it. */
export default function Banner({ tone = 'plain', icon = 'information-outline', text, action }) {
    const colors = useColors();
    const { ink, fill } = TONES[tone];
    return (
        <Column
            role={tone === 'alarm' ? 'alert' : undefined}
            style={[styles.banner, action && styles.withAction, { backgroundColor: colors[fill] }]}
        >
            <Row>
                <Icon name={icon} size={20} tone={ink} />
                <Label size="small" tone={ink}>
                    {text}
                </Label>
            </Row>
            {action && (
                <Row style={styles.action}>
                    <Button kind="plain" {...action} />
                </Row>
            )}
        </Column>
    );
}

const styles = StyleSheet.create({
    banner: { padding: SPACE.m, borderRadius: RADIUS.control + 4 },
    withAction: { paddingBottom: 0 },
    action: { justifyContent: 'flex-end' }
});
