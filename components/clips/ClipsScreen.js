import { useServices, useStored } from '../../includes/Services.js';
import { t } from '../../includes/text/Text.js';
import { LongList, Fixed } from '../ui/Content.js';
import { Gap } from '../ui/Layout.js';
import Page from '../ui/Page.js';
import ClipCard from './ClipCard.js';
import NoClips from './NoClips.js';

const card = ({ item }) => <ClipCard clip={item} />;

export default function ClipsScreen({ navigation }) {
    const { queries } = useServices();
    const clips = useStored('clips');
    const edit = { icon: 'pencil-outline', label: t('clips.edit'), onPress: () => navigation.push('ClipEdit') };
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
                    onRefresh={() => queries.refetchQueries({ type: 'active' })}
                />
            </Fixed>
        </Page>
    );
}
