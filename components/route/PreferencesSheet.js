import { PACES, TRANSFER_CHOICES } from '../../functions/common/RouteChoices.js';
import { useRoutePreferences } from '../../includes/route/useRoutePreferences.js';
import { useServices } from '../../includes/Services.js';
import { t } from '../../includes/text/Text.js';
import { Segments } from '../ui/Choices.js';
import { Sheet } from '../ui/Dialogs.js';
import Label from '../ui/Label.js';
import { Column } from '../ui/Layout.js';

const OPTIONS = {
    pace: Object.entries(PACES).map(([value, meters]) => ({
        value,
        label: t(`route.preferences.paces.${value}`),
        detail: t('route.preferences.speed', { meters })
    })),
    lessWalking: [
        { value: false, label: t('route.preferences.anyWalking') },
        { value: true, label: t('route.preferences.littleWalking') }
    ],
    transferMinutes: TRANSFER_CHOICES.map(value => ({
        value,
        label: t('route.preferences.atLeast', { minutes: value })
    }))
};

export default function PreferencesSheet({ onClose }) {
    const { routePreferences, notices } = useServices();
    const preferences = useRoutePreferences();
    return (
        <Sheet title={t('route.preferences.title')} onClose={onClose}>
            {Object.entries(OPTIONS).map(([name, options]) => (
                <Column key={name} gap="xs">
                    <Label bold>{t(`route.preferences.names.${name}`)}</Label>
                    <Segments
                        options={options}
                        value={preferences[name]}
                        onChange={value => notices.saving(routePreferences.change({ [name]: value }))}
                    />
                </Column>
            ))}
            <Label size="small" tone="muted">
                {t('route.preferences.note')}
            </Label>
        </Sheet>
    );
}
