import { uniqueBy } from '../../functions/common/Lists.js';
import { tripTitle } from '../../includes/route/RouteWords.js';
import { isHomeOrWork } from '../../includes/route/Searches.js';
import { useRecents } from '../../includes/search/useRecents.js';
import { useServices } from '../../includes/Services.js';
import { t } from '../../includes/text/Text.js';
import { Button } from '../ui/Buttons.js';
import { RowsCard } from '../ui/Card.js';
import Heading from '../ui/Heading.js';
import ListRow from '../ui/ListRow.js';

/** Searches from an old home and from the new one are now the same search. */
const keyOf = ({ from, to }) =>
    [from, to].map(place => (isHomeOrWork(place) ? place.kind : [place.lat, place.lon])).join();

export default function RecentSearches({ onPick }) {
    const { recentTrips, notices } = useServices();
    const recents = uniqueBy(useRecents('recentTrips'), keyOf);
    return (
        recents.length > 0 && (
            <>
                <Heading size="body" title={t('route.recent')}>
                    <Button
                        kind="plain"
                        label={t('common.clearHistory')}
                        onPress={() => notices.saving(recentTrips.forget())}
                    />
                </Heading>
                <RowsCard>
                    {recents.map(ends => (
                        <ListRow
                            key={keyOf(ends)}
                            icon="history"
                            title={tripTitle(ends.from, ends.to)}
                            onPress={() => onPick(ends)}
                        />
                    ))}
                </RowsCard>
            </>
        )
    );
}
