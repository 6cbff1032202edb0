import { useAnswer } from '../../includes/hooks/useAnswer.js';
import { useLastPosition } from '../../includes/hooks/usePosition.js';
import { useServices, useStored } from '../../includes/Services.js';
import { dotted, spoken } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { Button } from '../ui/Buttons.js';
import { RowsCard } from '../ui/Card.js';
import { LongList, Fixed } from '../ui/Content.js';
import Heading from '../ui/Heading.js';
import Icon from '../ui/Icon.js';
import { Rule } from '../ui/Layout.js';
import ListRow from '../ui/ListRow.js';
import Loaded from '../ui/Loaded.js';
import NothingHere from '../ui/NothingHere.js';
import Unsupported from './Unsupported.js';

function FoundStop({ stop, icon, onPick }) {
    const { recentStops } = useServices();
    function pick() {
        onPick(stop);
        recentStops.remember(stop);
    }
    return (
        <ListRow
            icon={icon}
            title={stop.name}
            detail={dotted(stop.municipality, ...stop.operatorNames)}
            label={spoken(
                stop.name,
                stop.municipality,
                ...stop.operatorNames,
                stop.hasRealtime && t('search.hasRealtime')
            )}
            mark={stop.hasRealtime && <Icon name="access-point" size={20} tone="live" />}
            onPress={pick}
        />
    );
}

export function RecentStops({ onPick }) {
    const { recentStops, notices } = useServices();
    const stops = useStored('recentStops');
    if (stops.length === 0) {
        return <NothingHere icon="bus-stop" title={t('search.startTitle')} text={t('search.startText')} />;
    }
    return (
        <>
            <Heading size="body" title={t('search.recentStops')}>
                <Button
                    kind="plain"
                    label={t('common.clearHistory')}
                    onPress={() => notices.saving(recentStops.forget())}
                />
            </Heading>
            <RowsCard>
                {stops.map(stop => (
                    <FoundStop key={stop.id} icon="history" stop={stop} onPick={onPick} />
                ))}
            </RowsCard>
        </>
    );
}

/** Each text is a query of its own, so a slow answer to an earlier one can never replace a later one's. */
export default function StopResults({ text, onPick }) {
    const call = useAnswer('searchStops', { q: text, ...useLastPosition() }, { keepsLast: true });
    return (
        <Fixed fills>
            <Loaded call={call}>
                {({ stops }) => (
                    <LongList
                        data={stops}
                        keyExtractor={stop => stop.id}
                        renderItem={({ item }) => <FoundStop icon="bus-stop" stop={item} onPick={onPick} />}
                        ItemSeparatorComponent={Rule}
                        ListEmptyComponent={<Unsupported title={t('search.noStops')} />}
                    />
                )}
            </Loaded>
        </Fixed>
    );
}
