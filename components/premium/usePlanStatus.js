import { calendarDayAt } from '../../functions/common/Time.js';
import { useIsPremium } from '../../includes/premium/useIsPremium.js';
import { useStored } from '../../includes/Services.js';
import { dotted, fullDate } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';

/** The rider's plan in words, with its end date. */
export function usePlanStatus() {
    const isPremium = useIsPremium();
    const [held] = useStored('entitlement');
    if (!held?.plan || !held.expiresAt) {
        return t('premium.free');
    }
    const words = { plan: t(`premium.plans.${held.plan}`), date: fullDate(calendarDayAt(Date.parse(held.expiresAt))) };
    return isPremium
        ? dotted(t(held.inTrial ? 'premium.inTrial' : 'premium.active', words), t('premium.until', words))
        : t('premium.lapsed', words);
}
