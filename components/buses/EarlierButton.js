import { t } from '../../includes/text/Text.js';
import { Button } from '../ui/Buttons.js';

/** Stands above a list for the `buses` that are folded away, if any are. */
export default function EarlierButton({ buses, onPress }) {
    const label = t('timetable.showEarlier', { buses: buses.length });
    return buses.length > 0 && <Button kind="quiet" icon="chevron-up" label={label} onPress={onPress} />;
}
