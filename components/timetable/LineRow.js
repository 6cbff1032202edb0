import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useIsLargeText } from '../../includes/hooks/useTextScale.js';
import { dotted, spoken } from '../../includes/text/Format.js';
import { lineTag, poleList, towardLabel, viaLabel } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import { RADIUS, SPACE, usePaints } from '../../includes/Theme.js';
import { destinationsOf } from '../../includes/timetable/LineChoice.js';
import Icon from '../ui/Icon.js';
import Label from '../ui/Label.js';
import { Column, Row, Rule } from '../ui/Layout.js';
import LineBadge from '../ui/LineBadge.js';
import RowFrame from '../ui/RowFrame.js';

/** Heads the lines that leave from one pole. */
export function PoleHeading({ pole: { label, toward } }) {
    const { fill } = usePaints();
    return (
        <Row role="heading" aria-level={3} accessible style={[styles.heading, fill.variant]}>
            <Icon name="bus-stop" size={18} tone="muted" />
            <Label size="small" tone="muted">
                {label && (
                    <Label size="small" bold>
                        {label}
                        {'  '}
                    </Label>
                )}
                {towardLabel(toward)}
            </Label>
        </Row>
    );
}

/** The checkbox of one line going one way. `callsAt` is the Stop that the rider filtered by. */
export default memo(function LineRow({
    line,
    direction,
    callsAt,
    opensGroup,
    namesOperator,
    isChecked,
    disabled,
    onToggle
}) {
    const toward = towardLabel(destinationsOf(direction));
    const about = [
        callsAt && !toward.includes(callsAt) && t('timetable.callsAt', { name: callsAt }),
        viaLabel(direction.vias[0]),
        dotted(line.longName, namesOperator && line.operatorName),
        direction.poles.length > 1 && poleList(direction.poles)
    ]
        .filter(Boolean)
        .join('／');
    return (
        <>
            {opensGroup && <Rule />}
            <RowFrame
                role="checkbox"
                aria-checked={isChecked}
                label={spoken(`${lineTag(line)} ${toward}`, about)}
                isDense
                disabled={disabled}
                onPress={() => onToggle(line.id, direction.id)}
            >
                <Icon
                    name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
                    size={24}
                    tone={isChecked ? 'primary' : 'muted'}
                />
                <Column fills>
                    <Row wraps={useIsLargeText()}>
                        <LineBadge line={line} />
                        <Label bold>{toward}</Label>
                    </Row>
                    {about !== '' && (
                        <Label size="small" tone="muted">
                            {about}
                        </Label>
                    )}
                </Column>
            </RowFrame>
        </>
    );
});

const styles = StyleSheet.create({
    heading: { marginTop: SPACE.s, padding: SPACE.s, borderRadius: RADIUS.badge }
});
