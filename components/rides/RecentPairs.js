import { useMemo } from 'react';

import { savedPairs } from '../../includes/offline/SavedStops.js';
import { pairTitle } from '../../includes/rides/RideWords.js';
import { useServices } from '../../includes/Services.js';
import { t } from '../../includes/text/Text.js';
import { RowsCard } from '../ui/Card.js';
import Heading from '../ui/Heading.js';
import ListRow from '../ui/ListRow.js';
import NothingHere from '../ui/NothingHere.js';

/** Older pairs are found through the stop search, which works offline too. */
const MOST_PAIRS = 10;

/** The pairs that were viewed lately, each a tap away. */
export default function RecentPairs({ onPick }) {
    const { cache } = useServices();
    const pairs = useMemo(() => savedPairs(cache, (_ids, at) => at < MOST_PAIRS), [cache]);
    if (pairs.length === 0) {
        return <NothingHere icon="ray-start-arrow" title={t('between.startTitle')} text={t('between.startText')} />;
    }
    return (
        <>
            <Heading size="body" title={t('between.recent')} />
            <RowsCard>
                {pairs.map(pair => (
                    <ListRow
                        key={pair.from.id + pair.to.id}
                        icon="history"
                        title={pairTitle(pair)}
                        onPress={() => onPick(pair)}
                    />
                ))}
            </RowsCard>
        </>
    );
}
