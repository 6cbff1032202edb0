import { useIsOffline } from '../../includes/Services.js';
import { t } from '../../includes/text/Text.js';
import { Skeleton } from '../ui/Loaded.js';
import NothingHere from '../ui/NothingHere.js';

/** Stands in for buses that a result cannot tell: a skeleton while a new answer is on its way, and else why not. */
export default function RunOut({ result: { answer, error } }) {
    const isOffline = useIsOffline();
    if (answer && (isOffline || error)) {
        return <NothingHere icon="cloud-off-outline" title={t('busCard.runOut')} text={t('busCard.runOutText')} />;
    }
    return error ? null : <Skeleton />;
}
