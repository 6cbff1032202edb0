import { isSameStop } from '../../functions/common/StopIds.js';
import { targetOfPair } from '../../includes/clips/Targets.js';
import { useEndsForm } from '../../includes/hooks/useEndsForm.js';
import { useRides } from '../../includes/rides/useRides.js';
import { useRideSearch } from '../../includes/rides/useRideSearch.js';
import { t } from '../../includes/text/Text.js';
import ClipButton from '../clips/ClipButton.js';
import EndsCard from '../search/EndsCard.js';
import { usePicker } from '../search/usePicker.js';
import { Fixed, Scroller } from '../ui/Content.js';
import Page from '../ui/Page.js';
import RecentPairs from './RecentPairs.js';
import RideList from './RideList.js';
import WhenFields from './WhenFields.js';

const isSame = (from, to) => isSameStop(from.id, to.id);

export default function StopToStopScreen({ route: { params } }) {
    const ends = useEndsForm({
        isSame,
        sameMessage: 'between.sameStop',
        defaults: { from: params?.from ?? null, to: params?.to ?? null }
    });
    const openPicker = usePicker(ends.set);
    const when = useRideSearch();
    const { from, to } = ends.values;
    const pair = from && to && !isSame(from, to) ? { from, to } : undefined;
    const result = useRides(pair, when.search);

    const form = (
        <>
            <EndsCard
                form={ends}
                titles={{ from: t('between.from'), to: t('between.to') }}
                nameOf={stop => stop.name}
                onPick={(field, title) => openPicker('StopSearch', field, { title })}
            />
            <WhenFields {...when} />
        </>
    );
    return (
        <Page title={t('timetable.between')} fetchedAt={result.fetchedAt}>
            {pair ? (
                <Fixed fills>
                    <RideList
                        result={result}
                        pair={pair}
                        search={when.search}
                        form={form}
                        onShowAll={() => when.setMode('allDay')}
                    />
                </Fixed>
            ) : (
                <Scroller>
                    {form}
                    <RecentPairs
                        onPick={picked => Object.entries(picked).forEach(([field, stop]) => ends.set(field, stop))}
                    />
                </Scroller>
            )}
            {result.answer?.connected && (
                <Fixed>
                    <ClipButton target={targetOfPair(pair)} />
                </Fixed>
            )}
        </Page>
    );
}
