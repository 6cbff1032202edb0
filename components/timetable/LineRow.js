import { StyleSheet } from 'react-native';

import { isParted } from '../../functions/common/DirectionIds.js';
import { unique } from '../../functions/common/Lists.js';
import { dotted, spoken } from '../../includes/text/Format.js';
import { lineName, towardLabel } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import { RADIUS, SPACE, TOUCH } from '../../includes/Theme.js';
import Icon from '../ui/Icon.js';
import Label from '../ui/Label.js';
import { Column, Row } from '../ui/Layout.js';
import LineBadge from '../ui/LineBadge.js';
import Tappable from '../ui/Tappable.js';

function CheckRow({ isChecked, style, children, ...rest }) {
    return (
        <Tappable role="checkbox" aria-checked={isChecked} style={[styles.row, style]} {...rest}>
            <Icon
                name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
                size={24}
                tone={isChecked ? 'primary' : 'muted'}
            />
            <Column fills>{children}</Column>
        </Tappable>
    );
}

/** A line's checkbox and, once it is ticked, one for each of its directions. */
export default function LineRow({ line, chosenIds, disabled, onToggle, onToggleDirection }) {
    const toward = towardLabel(unique(line.directions.map(direction => direction.headsigns[0])));
    const [pole, otherPole] = unique(line.directions.flatMap(direction => direction.poles));
    const about = dotted(line.operatorName, toward, line.directions.length === 1 && !otherPole && pole);

    function directionRow({ id, name, headsigns, poles }) {
        const detail = dotted(t(isParted(id) ? 'timetable.byWayOf' : 'timetable.nextStop', { name }), ...poles);
        return (
            <CheckRow
                key={id}
                isChecked={chosenIds.includes(id)}
                label={spoken(towardLabel(headsigns), detail)}
                onPress={() => onToggleDirection(id)}
                style={styles.direction}
            >
                <Label>{towardLabel(headsigns)}</Label>
                <Label size="small" tone="muted">
                    {detail}
                </Label>
            </CheckRow>
        );
    }

    return (
        <Column>
            <CheckRow
                isChecked={Boolean(chosenIds)}
                disabled={disabled}
                label={spoken(lineName(line), about)}
                onPress={onToggle}
            >
                <Row>
                    <LineBadge line={line} />
                    <Label bold>{line.longName}</Label>
                </Row>
                <Label size="small" tone="muted">
                    {about}
                </Label>
            </CheckRow>
            {chosenIds && line.directions.length > 1 && line.directions.map(directionRow)}
        </Column>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.m,
        minHeight: TOUCH,
        padding: SPACE.s,
        borderRadius: RADIUS.control
    },
    direction: { marginLeft: 36, paddingVertical: SPACE.xs }
});
