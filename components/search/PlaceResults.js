import { useAnswer } from '../../includes/hooks/useAnswer.js';
import { mixedSections, phoneSections } from '../../includes/search/Sections.js';
import { roughly } from '../../includes/search/useKnownPosition.js';
import { useStopSearch } from '../../includes/search/useStopSearch.js';
import { t } from '../../includes/text/Text.js';
import { Button } from '../ui/Buttons.js';
import { Fixed } from '../ui/Content.js';
import Loaded, { ResultError, Skeleton } from '../ui/Loaded.js';
import NothingHere from '../ui/NothingHere.js';
import ResultList from './ResultList.js';
import Unsupported from './Unsupported.js';

const usePlaceSearch = (text, area, kind) =>
    useAnswer('searchPlaces', { q: text, kind, ...roughly(area) }, { keepsLast: true });

/** The Places of one `kind` for a typed text. */
export function PlaceResults({ text, kind, located, onPickPlace, onFilter }) {
    const result = usePlaceSearch(text, located.area, kind);
    const none = (
        <NothingHere icon="map-search-outline" title={t('search.none')} text={t('place.noneText')}>
            <Button label={t('place.searchAll')} onPress={() => onFilter('all')} />
        </NothingHere>
    );
    return (
        <Fixed fills>
            <Loaded result={result}>
                {({ places }) => (
                    <ResultList
                        text={text}
                        sections={[{ places }]}
                        position={located.position}
                        onPickPlace={onPickPlace}
                        ListEmptyComponent={result.isCurrent ? none : <Skeleton />}
                    />
                )}
            </Loaded>
        </Fixed>
    );
}

/** Stops and Places together. If one search fails, the other's results still show. */
export function MixedResults({ text, located, onPickStop, onPickPlace, onFilter }) {
    const results = [useStopSearch(text, located.area), usePlaceSearch(text, located.area)];
    const [stops, places] = results;
    // Rows would jump under the rider's finger if each answer were drawn as it came.
    const isSettled = results.every(({ answer, error }) => answer || error);
    const found = isSettled ? mixedSections(stops.answer ?? { stops: [] }, places.answer?.places ?? []) : [];
    const failed = results.find(result => result.error);
    const isCurrent = results.every(result => result.isCurrent);
    return (
        <Fixed fills>
            {failed && <ResultError {...failed} answer={failed.answer ?? stops.onPhone[0]} />}
            <ResultList
                text={text}
                sections={[...phoneSections(stops.onPhone), ...found]}
                position={located.position}
                onPickStop={onPickStop}
                onPickPlace={onPickPlace}
                onMoreStops={() => onFilter('stop')}
                ListEmptyComponent={isCurrent ? <Unsupported title={t('search.none')} /> : failed ? null : <Skeleton />}
            />
        </Fixed>
    );
}
