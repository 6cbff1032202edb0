import { useBusy } from '../../includes/hooks/useBusy.js';
import { useServices } from '../../includes/Services.js';
import { t } from '../../includes/text/Text.js';

/** `[isBusy, restore]`. Restoring says how it went. */
export function useRestore() {
    const { billing, entitlement, notices } = useServices();
    return useBusy(async () => {
        const outcome = billing
            ? await entitlement.restore().then(
                  ({ premium }) => (premium ? 'restored' : 'nothingToRestore'),
                  () => 'restoreFailed'
              )
            : 'unavailable';
        notices.toast(t(`premium.${outcome}`));
    });
}
