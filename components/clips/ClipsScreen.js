import { isPair } from '../../includes/clips/Targets.js';
import { useServices, useStored } from '../../includes/Services.js';
import { t } from '../../includes/text/Text.js';
import SavedRoutes from '../journey/SavedRoutes.js';
import { Fixed, LongList } from '../ui/Content.js';
import { Column, Gap } from '../ui/Layout.js';
import Page from '../ui/Page.js';
import LineClipCard from './LineClipCard.js';
import NoClips from './NoClips.js';
import PairClipCard from './PairClipCard.js';

const card = ({ item }) => (isPair(item) ? <PairClipCard clip={item} /> : <LineClipCard clip={item} />);

const Footer = () => (
    <>
        <Gap />
        <Column gap="m">
            <SavedRoutes />
        </Column>
    </>
);

export default function ClipsScreen({ navigation }) {
    const { queries } = useServices();
    const clips = useStored('clips');
    const edit = { label: t('clips.edit'), onPress: () => navigation.push('ClipEdit') };
    return (
        <Page title={t('tabs.clips')} actions={clips.length > 0 ? [edit] : []}>
            <Fixed fills>
                <LongList
                    // The list would move its views without reordering them, and a screen reader would keep the old order.
                    key={clips.map(clip => clip.id).join()}
                    data={clips}
                    keyExtractor={clip => clip.id}
                    renderItem={card}
                    ItemSeparatorComponent={Gap}
                    ListEmptyComponent={NoClips}
                    ListFooterComponent={Footer}
                    onRefresh={() => queries.refetchQueries({ type: 'active' })}
                />
            </Fixed>
        </Page>
    );
}
