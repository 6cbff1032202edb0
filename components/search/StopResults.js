import { usePrefetch } from '../../includes/hooks/usePrefetch.js';
import { phoneSections, stopSections } from '../../includes/search/Sections.js';
import { useStopSearch } from '../../includes/search/useStopSearch.js';
import { t } from '../../includes/text/Text.js';
import { Fixed } from '../ui/Content.js';
import { ResultError, Skeleton } from '../ui/Loaded.js';
import ResultList from './ResultList.js';
import Unsupported from './Unsupported.js';

/**
 * The Stops for a typed text. `located` is what `useKnownPosition` gives. `nextRequest(stopId)` is the request that
 * picking a Stop leads to, which is made ahead for the best match.
 */
export default function StopResults({ text, located, footer, nextRequest, onPick }) {
    const result = useStopSearch(text, located.area);
    const { answer, error, isCurrent, onPhone } = result;
    const best = isCurrent && answer?.stops[0];
    usePrefetch(best && nextRequest?.(best.id));
    return (
        <Fixed fills>
            <ResultError {...result} answer={answer ?? onPhone[0]} />
            <ResultList
                text={text}
                sections={answer && onPhone.length === 0 ? stopSections(answer) : phoneSections(onPhone)}
                position={located.position}
                onPickStop={onPick}
                ListEmptyComponent={isCurrent ? <Unsupported title={t('search.none')} /> : error ? null : <Skeleton />}
                ListFooterComponent={answer && footer}
            />
        </Fixed>
    );
}
