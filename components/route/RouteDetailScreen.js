import { routeAsText } from '../../includes/route/RouteWords.js';
import { useShareAction } from '../../includes/route/useShareAction.js';
import { useOpenRoute } from '../../includes/route/useOpenRoute.js';
import { t } from '../../includes/text/Text.js';
import Page from '../ui/Page.js';
import RouteDetail from './RouteDetail.js';

export default function RouteDetailScreen({ navigation, route: { params } }) {
    const open = useOpenRoute(params);
    const share = useShareAction(() => routeAsText(open.route, open.lines));
    return (
        <Page title={t('route.detail')} actions={[share]} fetchedAt={open.fetchedAt}>
            <RouteDetail {...open} onSeeList={navigation.goBack} />
        </Page>
    );
}
