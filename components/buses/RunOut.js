import { useIsOffline } from '../../includes/Services.js';
import { t } from '../../includes/text/Text.js';
import { Skeleton } from '../ui/Loaded.js';
import NothingHere from '../ui/NothingHere.js';
import SavedTimetables from './SavedTimetables.js';

/**
 * Stands in for buses that a result cannot tell: a skeleton while a new answer is on its way, and else why not, with
 * the saved timetables of its `stop` if one is given.
 */
export default function RunOut({ result: { answer, error }, stop }) {
    const isOffline = useIsOffline();
    if (!error && !(answer && isOffline)) {
        return <Skeleton />;
    }
    return (
        <>
            {answer && (
                <NothingHere icon="cloud-off-outline" title={t('busCard.runOut')} text={t('busCard.runOutText')} />
            )}
            {stop && <SavedTimetables stop={stop} />}
        </>
    );
}
