import { t } from '../../includes/text/Text.js';
import { SearchButton } from '../search/SearchField.js';
import { RecentStops } from '../search/Suggestions.js';
import { RowsCard } from '../ui/Card.js';
import { Scroller } from '../ui/Content.js';
import ListRow from '../ui/ListRow.js';
import Page from '../ui/Page.js';

export default function TimetableHomeScreen({ navigation }) {
    return (
        <Page title={t('tabs.timetable')}>
            <Scroller>
                <SearchButton onPress={() => navigation.push('StopSearch', { next: 'LinePicker' })} />
                <RowsCard>
                    <ListRow
                        icon="ray-start-arrow"
                        title={t('timetable.between')}
                        detail={t('timetable.betweenText')}
                        onPress={() => navigation.push('StopToStop')}
                    />
                </RowsCard>
                <RecentStops onPick={stop => navigation.push('LinePicker', { stopId: stop.id, stopName: stop.name })} />
            </Scroller>
        </Page>
    );
}
