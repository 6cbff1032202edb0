import { StyleSheet } from 'react-native';

import { RADIUS, SPACE, usePaints } from '../../includes/Theme.js';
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
    const { ink, fill } = TONES[tone];
    const shape = [styles.pill, usePaints().fill[fill]];
    const words = (
        <Label size="small" bold tone={ink} style={!icon && shape}>
            {label}
        </Label>
    );
    return icon ? (
        <Row gap="xs" style={shape}>
            <Icon name={icon} size={15} tone={ink} />
            {words}
        </Row>
    ) : (
        words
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
    pill: { paddingHorizontal: SPACE.s, paddingVertical: 3, borderRadius: RADIUS.badge + 2, overflow: 'hidden' }
});
