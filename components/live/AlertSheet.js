import { Fragment } from 'react';

import { useOpeners } from '../../includes/hooks/useOpeners.js';
import { subjectOf } from '../../includes/live/Alerts.js';
import { spoken } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { Button } from '../ui/Buttons.js';
import { Sheet } from '../ui/Dialogs.js';
import Label from '../ui/Label.js';
import { Column, Rule } from '../ui/Layout.js';

function AlertInFull({ alert, lines }) {
    const { openLink } = useOpeners();
    const subject = subjectOf(alert, lines);
    return (
        <Column gap="xs">
            {subject !== '' && (
                <Label size="small" tone="muted">
                    {subject}
                </Label>
            )}
            {alert.title !== '' && <Label bold>{alert.title}</Label>}
            {alert.text !== '' && <Label selectable>{alert.text}</Label>}
            {alert.url && (
                <Button
                    kind="plain"
                    icon="open-in-new"
                    label={t('alert.details')}
                    spokenLabel={spoken(alert.title, t('alert.details'))}
                    onPress={() => openLink(alert.url)}
                />
            )}
        </Column>
    );
}

export default function AlertSheet({ alerts, lines, onClose }) {
    return (
        <Sheet title={t('alert.title')} onClose={onClose}>
            {alerts.map((alert, at) => (
                <Fragment key={alert.id}>
                    {at > 0 && <Rule />}
                    <AlertInFull alert={alert} lines={lines} />
                </Fragment>
            ))}
        </Sheet>
    );
}
