import { useIsPremium } from '../../includes/premium/useIsPremium.js';
import { useServices } from '../../includes/Services.js';
import { t } from '../../includes/text/Text.js';
import { Button } from './Buttons.js';

/** `gate(feature, action)` is the action for a premium rider, and the feature's upgrade prompt for anyone else. */
export function useLock() {
    const { notices } = useServices();
    const isLocked = !useIsPremium();
    return { isLocked, gate: (feature, action) => (isLocked ? () => notices.showLock(feature) : action) };
}

/** Stands where a premium feature would be, and says what it is. Premium riders do not see it. */
export default function LockRow({ feature }) {
    const { isLocked, gate } = useLock();
    const label = t(`lock.${feature}.label`);
    return (
        isLocked && (
            <Button
                kind="plain"
                icon="lock-outline"
                label={label}
                spokenLabel={t('lock.spoken', { label })}
                onPress={gate(feature)}
            />
        )
    );
}
