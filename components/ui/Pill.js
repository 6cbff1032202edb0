import { StyleSheet } from 'react-native';

import { RADIUS, SPACE, useColors } from '../../includes/Theme.js';
import Icon from './Icon.js';
import Label from './Label.js';
import { Row } from './Layout.js';

export const TONES = {
    plain: { ink: 'muted', fill: 'variant' },
    primary: { ink: 'primary', fill: 'container' },
    live: { ink: 'live', fill: 'liveFill' },
    late: { ink: 'late', fill: 'lateFill' },
    alarm: { ink: 'alarm', fill: 'alarmFill' }
};

export default function Pill({ tone = 'plain', icon, label }) {
    const colors = useColors();
    const { ink, fill } = TONES[tone];
    return (
        <Row gap="xs" style={[styles.pill, { backgroundColor: colors[fill] }]}>
            {icon && <Icon name={icon} size={15} tone={ink} />}
            <Label size="small" bold tone={ink}>
                {label}
            </Label>
        </Row>
    );
}

/** A pill for each status, and any children after them. */
export function Pills({ statuses, children, ...rest }) {
    if (statuses.length === 0 && !children) {
        return null;
    }
    return (
        <Row wraps {...rest}>
            {statuses.map(status => (
                <Pill key={status.label} {...status} />
            ))}
            {children}
        </Row>
    );
}

const styles = StyleSheet.create({
    pill: { paddingHorizontal: SPACE.s, paddingVertical: 3, borderRadius: RADIUS.badge + 2 }
});
