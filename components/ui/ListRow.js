import { StyleSheet, View } from 'react-native';

import { useTextScale } from '../../includes/hooks/useTextScale.js';
import { spoken } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { RADIUS, SPACE } from '../../includes/Theme.js';
import Icon from './Icon.js';
import Label from './Label.js';
import { Column, Row } from './Layout.js';
import Tappable from './Tappable.js';

/** An action that would leave the words less room than this drops below them. */
const LEAST_WIDTH = 104;

/** A row of a list or a menu. `mark` sits inside it, and `action` is a second control beside it. */
export default function ListRow({
    icon,
    title,
    detail,
    note,
    mark,
    action,
    isLocked = false,
    label = spoken(title, detail, note),
    ...rest
}) {
    const Frame = rest.onPress ? Tappable : View;
    const flexBasis = LEAST_WIDTH * useTextScale();
    return (
        <Row gap="xs" wraps style={styles.withAction}>
            <Frame label={isLocked ? t('lock.spoken', { label }) : label} style={[styles.row, { flexBasis }]} {...rest}>
                {icon && <Icon name={icon} tone="primary" />}
                <Column fills>
                    <Label bold>{title}</Label>
                    {Boolean(detail) && (
                        <Label size="small" tone="muted">
                            {detail}
                        </Label>
                    )}
                    {Boolean(note) && (
                        <Label size="small" tone="late">
                            {note}
                        </Label>
                    )}
                </Column>
                {mark}
                {rest.onPress && !action && !mark && (
                    <Icon name={isLocked ? 'lock-outline' : 'chevron-right'} size={20} tone="muted" />
                )}
            </Frame>
            {action}
        </Row>
    );
}

const styles = StyleSheet.create({
    withAction: { justifyContent: 'flex-end' },
    row: {
        flexGrow: 1,
        flexShrink: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.m,
        minHeight: 56,
        padding: SPACE.s,
        borderRadius: RADIUS.control
    }
});
