import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useOpeners } from '../../includes/hooks/useOpeners.js';
import { spoken } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { RADIUS, SPACE, TOUCH, useColors } from '../../includes/Theme.js';
import { Button } from '../ui/Buttons.js';
import { Sheet } from '../ui/Dialogs.js';
import Icon from '../ui/Icon.js';
import Label from '../ui/Label.js';
import { Column } from '../ui/Layout.js';
import Tappable from '../ui/Tappable.js';

/** Operators' notices as one line, so that they do not push the next bus off the screen. A tap opens them all. */
export default function Alerts({ alerts }) {
    const colors = useColors();
    const { openLink } = useOpeners();
    const [isOpen, setOpen] = useState(false);
    const headline = alerts[0].title || alerts[0].text;
    const more = alerts.length > 1 && t('approach.moreNotices', { others: alerts.length - 1 });
    return (
        <>
            <Tappable
                label={spoken(t('approach.notice'), headline, more)}
                onPress={() => setOpen(true)}
                style={[styles.line, { backgroundColor: colors.lateFill }]}
            >
                <Icon name="alert-outline" size={20} tone="late" />
                <Column fills>
                    <Label size="small" bold tone="late" numberOfLines={2}>
                        {headline}
                    </Label>
                </Column>
                {more && (
                    <Label size="small" tone="late">
                        {more}
                    </Label>
                )}
                <Icon name="chevron-right" size={20} tone="late" />
            </Tappable>
            {isOpen && (
                <Sheet title={t('approach.notice')} onClose={() => setOpen(false)}>
                    {alerts.map((alert, at) => (
                        <Column key={at} gap="xs">
                            <Label bold>{alert.title}</Label>
                            <Label selectable>{alert.text}</Label>
                            {alert.url && (
                                <Button
                                    kind="plain"
                                    icon="open-in-new"
                                    label={t('approach.details')}
                                    onPress={() => openLink(alert.url)}
                                />
                            )}
                        </Column>
                    ))}
                </Sheet>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    line: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.s,
        minHeight: TOUCH,
        paddingHorizontal: SPACE.m,
        paddingVertical: SPACE.xs,
        borderRadius: RADIUS.control + 4
    }
});
