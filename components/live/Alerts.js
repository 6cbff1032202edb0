import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useTicking } from '../../includes/hooks/useTicking.js';
import { areAlertsCurrent, headlineOf, isGeneralAlert, isOwnAlert } from '../../includes/live/Alerts.js';
import { spoken } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { RADIUS, SPACE, TOUCH, useColors } from '../../includes/Theme.js';
import Icon from '../ui/Icon.js';
import Label from '../ui/Label.js';
import { Column } from '../ui/Layout.js';
import Tappable from '../ui/Tappable.js';
import AlertSheet from './AlertSheet.js';

/** More lines than this would push the next bus off the screen. */
const MOST_LINES = 3;

const LOOKS = {
    severe: { ink: 'alarm', fill: 'alarmFill', icon: 'alert-octagon-outline', textLines: 3 },
    warning: { ink: 'late', fill: 'lateFill', icon: 'alert-outline', textLines: 3 },
    general: { ink: 'muted', icon: 'information-outline', textLines: 1 }
};

const lookOf = alert => LOOKS[isGeneralAlert(alert) ? 'general' : alert.level] ?? LOOKS.warning;

function AlertLine({ alert, lines, others, onPress }) {
    const colors = useColors();
    const { ink, fill, icon, textLines } = lookOf(alert);
    const headline = headlineOf(alert, lines);
    const more = others > 0 && t('alert.more', { others });
    return (
        <Tappable
            label={spoken(t('alert.title'), headline, more)}
            onPress={onPress}
            style={[styles.line, { backgroundColor: colors[fill] }]}
        >
            <Icon name={icon} size={20} tone={ink} />
            <Column fills>
                <Label size="small" bold={Boolean(fill)} tone={ink} numberOfLines={textLines}>
                    {headline}
                </Label>
            </Column>
            {more && (
                <Label size="small" tone={ink} style={styles.more}>
                    {more}
                </Label>
            )}
            <Icon name="chevron-right" size={20} tone={ink} />
        </Tappable>
    );
}

/**
 * Operators' alerts, in the order given. Each one about this stop or bus, and each severe one, has a line of its own,
 * and the rest share one. If it `isCompact` there is one line in all, and none for general notices alone. `lines` are
 * those on the screen, to say which an alert is about. A tap opens them all.
 */
export default function Alerts({ alerts, lines = [], fetchedAt, isCompact = false }) {
    const [isOpen, setOpen] = useState(false);
    const isCurrent = useTicking(nowMs => !fetchedAt || areAlertsCurrent(fetchedAt, nowMs));
    if (!isCurrent || alerts.length === 0 || (isCompact && alerts.every(isGeneralAlert))) {
        return null;
    }
    const urgent = alerts.filter(alert => isOwnAlert(alert) || alert.level === 'severe');
    const shown = alerts.slice(0, isCompact ? 1 : Math.min(MOST_LINES, urgent.length + 1));
    return (
        <Column gap="xs">
            {shown.map(alert => (
                <AlertLine
                    key={alert.id}
                    alert={alert}
                    lines={lines}
                    others={alert === shown.at(-1) ? alerts.length - shown.length : 0}
                    onPress={() => setOpen(true)}
                />
            ))}
            {isOpen && <AlertSheet alerts={alerts} lines={lines} onClose={() => setOpen(false)} />}
        </Column>
    );
}

const styles = StyleSheet.create({
    line: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.s,
        minHeight: TOUCH,
        paddingHorizontal: SPACE.m,
        paddingVertical: SPACE.s,
        borderRadius: RADIUS.control + 4
    },
    more: { flexShrink: 0 }
});
