import { PLAN_LIMITS } from '../../functions/common/Limits.js';
import { useIsPremium } from '../../includes/premium/useIsPremium.js';
import { useServices } from '../../includes/Services.js';
import { t } from '../../includes/text/Text.js';

/** Adds a target (see includes/clips/Targets.js) to My Timetable, and says how that went. */
export function useAddClip() {
    const { clips, notices } = useServices();
    const isPremium = useIsPremium();
    return async target => {
        const { result: outcome } = (await notices.saving(clips.add(target, isPremium))) ?? {};
        if (outcome === 'full' && !isPremium) {
            notices.showLock('clips');
        } else if (outcome) {
            notices.toast(t(`clips.${outcome}`, { most: PLAN_LIMITS.premium.clips }));
        }
    };
}
