import { useState } from 'react';

import { t } from '../../includes/text/Text.js';
import Banner from '../ui/Banner.js';
import Page from '../ui/Page.js';
import RouteDetail, { useShareAction } from './RouteDetail.js';
import { useRoutes } from './useRoutes.js';

/** Follows its route through each refresh of the search, and keeps showing it once it drops out of the results. */
export default function RouteDetailScreen({ navigation, route: { params } }) {
    const { answer, fetchedAt } = useRoutes(params.request);
    const [shown, setShown] = useState(params);
    const latest = answer?.routes.find(route => route.id === shown.route.id);
    if (latest && latest !== shown.route) {
        setShown({ route: latest, lines: answer.lines, fetchedAt });
    }
    const isInDoubt = answer && !latest && Date.parse(shown.route.departAt) > Date.parse(fetchedAt);
    return (
        <Page
            title={t('route.detail')}
            actions={[useShareAction(shown.route, shown.lines)]}
            fetchedAt={shown.fetchedAt}
        >
            <RouteDetail {...shown}>
                {isInDoubt && (
                    <Banner
                        tone="late"
                        text={t('route.changed')}
                        action={{ label: t('route.seeLatest'), onPress: navigation.goBack }}
                    />
                )}
            </RouteDetail>
        </Page>
    );
}
