import { useNavigation } from '@react-navigation/native';

import { calendarDayAt } from '../../functions/common/Time.js';
import { useToday } from '../../includes/hooks/useTicking.js';
import { spanOf } from '../../includes/journey/Itinerary.js';
import { outlineOf } from '../../includes/journey/JourneyWords.js';
import { isKeptOn } from '../../includes/journey/SavedRoutes.js';
import { useCheckedRoute } from '../../includes/journey/useCheckedRoute.js';
import { spanTimes, tripTitle } from '../../includes/route/RouteWords.js';
import { useStored } from '../../includes/Services.js';
import { dayLabel, dotted } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { RowsCard } from '../ui/Card.js';
import Heading from '../ui/Heading.js';
import ListRow from '../ui/ListRow.js';

function SavedRow({ saved }) {
    const navigation = useNavigation();
    const { id, itinerary, revision } = saved;
    useCheckedRoute(saved);
    const span = spanOf(itinerary);
    const [departs, arrives] = spanTimes(span);
    return (
        <ListRow
            title={t('savedRoutes.when', { day: dayLabel(calendarDayAt(Date.parse(span.departAt))), departs, arrives })}
            detail={dotted(tripTitle(itinerary.from, itinerary.to), outlineOf(itinerary))}
            note={revision && t(`savedRoutes.revision.${revision}`)}
            onPress={() => navigation.push('SavedRoute', { id })}
        />
    );
}

export default function SavedRoutes() {
    const today = useToday();
    const routes = useStored('savedRoutes').filter(saved => isKeptOn(saved, today));
    return (
        routes.length > 0 && (
            <>
                <Heading size="body" title={t('savedRoutes.title')} />
                <RowsCard>
                    {routes.map(saved => (
                        <SavedRow key={saved.id} saved={saved} />
                    ))}
                </RowsCard>
            </>
        )
    );
}
