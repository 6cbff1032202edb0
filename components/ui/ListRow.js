import { StyleSheet } from 'react-native';

import { useTextScale } from '../../includes/hooks/useTextScale.js';
import { spoken } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import Icon from './Icon.js';
import Label from './Label.js';
import { Column, Row } from './Layout.js';
import RowFrame from './RowFrame.js';

/** An action that would leave the words less room than this drops below them. */
const LEAST_WIDTH = 104;

/**
 * A row of a list or a menu. `mark` sits inside it, and `action` is a second control beside it. One that `leadsOn` to
 * another screen ends in an arrow.
 */
export default function ListRow({
    icon,
    title,
    detail,
    note,
    mark,
    action,
    isLocked = false,
    leadsOn = !action && !mark,
    label = spoken(title, detail, note),
    ...rest
}) {
    const flexBasis = LEAST_WIDTH * useTextScale();
    const row = (
        <RowFrame
            label={isLocked ? t('lock.spoken', { label }) : label}
            style={action && { flexGrow: 1, flexShrink: 1, flexBasis }}
            {...rest}
        >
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
            {rest.onPress && leadsOn && (
                <Icon name={isLocked ? 'lock-outline' : 'chevron-right'} size={20} tone="muted" />
            )}
        </RowFrame>
    );
    return action ? (
        <Row gap="xs" wraps style={styles.withAction}>
            {row}
            {action}
        </Row>
    ) : (
        row
    );
}

const styles = StyleSheet.create({
    withAction: { justifyContent: 'flex-end' }
});
