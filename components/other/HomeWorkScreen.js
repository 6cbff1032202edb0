import { useServices, useStored } from '../../includes/Services.js';
import { t } from '../../includes/text/Text.js';
import { PLACE_ICONS } from '../search/PlaceRow.js';
import { usePicker } from '../search/usePicker.js';
import { IconButton } from '../ui/Buttons.js';
import { RowsCard } from '../ui/Card.js';
import { Scroller } from '../ui/Content.js';
import Label from '../ui/Label.js';
import ListRow from '../ui/ListRow.js';
import Page from '../ui/Page.js';

export default function HomeWorkScreen() {
    const { userPlaces, notices } = useServices();
    const places = useStored('userPlaces');
    const save = (kind, place) => notices.saving(userPlaces.set(kind, place));
    const openPicker = usePicker(save);

    function row(kind) {
        const place = places.find(each => each.kind === kind);
        const name = t(`place.${kind}`);
        return (
            <ListRow
                key={kind}
                icon={PLACE_ICONS[kind]}
                title={name}
                detail={place?.label ?? t('place.unset')}
                action={
                    place && (
                        <IconButton
                            icon="close"
                            label={t('other.unsetPlace', { name })}
                            onPress={() => save(kind, null)}
                        />
                    )
                }
                onPress={() =>
                    openPicker('PlaceSearch', kind, {
                        title: name,
                        hasShortcuts: false,
                        firstKind: kind === 'home' ? 'address' : 'all'
                    })
                }
            />
        );
    }

    return (
        <Page title={t('other.homeWork')}>
            <Scroller>
                <RowsCard>{['home', 'work'].map(row)}</RowsCard>
                <Label size="small" tone="muted">
                    {t('other.homeWorkText')}
                </Label>
            </Scroller>
        </Page>
    );
}
