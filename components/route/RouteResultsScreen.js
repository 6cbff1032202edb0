import { useState } from 'react';

import { sortRoutes } from '../../functions/common/RouteChoices.js';
import { routeAsText } from '../../includes/route/RouteWords.js';
import { foundRoute, useOpenRoute } from '../../includes/route/useOpenRoute.js';
import { useRouteSearch } from '../../includes/route/useRouteSearch.js';
import { useShareAction } from '../../includes/route/useShareAction.js';
import { useServices } from '../../includes/Services.js';
import { t } from '../../includes/text/Text.js';
import { Scroller } from '../ui/Content.js';
import Loaded from '../ui/Loaded.js';
import NothingHere from '../ui/NothingHere.js';
import Page from '../ui/Page.js';
import { Panes, useHasTwoPanes } from '../ui/Panes.js';
import ListActions from './ListActions.js';
import PreferencesSheet from './PreferencesSheet.js';
import RouteDetail from './RouteDetail.js';
import RouteList from './RouteList.js';
import SearchHeading from './SearchHeading.js';

const DetailPane = ({ found, onSeeList }) => <RouteDetail {...useOpenRoute(found)} onSeeList={onSeeList} />;

export default function RouteResultsScreen({ navigation, route: { params } }) {
    const update = changes => navigation.setParams({ request: { ...params.request, ...changes } });
    const { request, result, refresh } = useRouteSearch(params.request, update);
    const { clock } = useServices();
    const hasTwoPanes = useHasTwoPanes();
    const [order, setOrder] = useState('recommended');
    const [chosen, setChosen] = useState(null);
    const [isTuning, setTuning] = useState(false);

    const routes = sortRoutes(result.answer?.routes ?? [], order, { mode: request.mode, nowMs: clock.now() });
    const [leader] = routes;
    const inPane = hasTwoPanes ? (chosen ?? (leader && foundRoute(leader, request, result))) : undefined;
    const share = useShareAction(() => routeAsText(inPane.route, inPane.lines));
    const tune = { icon: 'tune-variant', label: t('route.preferences.title'), onPress: () => setTuning(true) };

    function open(route) {
        const found = foundRoute(route, request, result);
        return hasTwoPanes ? setChosen(found) : navigation.push('RouteDetail', found);
    }

    function search(changes) {
        setChosen(null);
        update(changes);
    }

    const list = { request, answer: result.answer, onSearch: search };
    const detail = inPane ? (
        <DetailPane
            key={JSON.stringify([inPane.route.id, inPane.request])}
            found={inPane}
            onSeeList={() => setChosen(null)}
        />
    ) : (
        <NothingHere icon="sign-direction" text={t('route.detailHere')} />
    );
    return (
        <Page title={t('route.results')} actions={inPane ? [share, tune] : [tune]} fetchedAt={result.fetchedAt}>
            <Panes detail={detail}>
                <Scroller onRefresh={refresh}>
                    <SearchHeading request={request} onSearch={search} />
                    <Loaded result={result}>
                        {() => (
                            <RouteList
                                {...list}
                                fetchedAt={result.fetchedAt}
                                routes={routes}
                                order={order}
                                openId={inPane?.route.id}
                                onOrder={setOrder}
                                onOpen={open}
                            />
                        )}
                    </Loaded>
                </Scroller>
                {leader && <ListActions {...list} route={inPane?.route ?? leader} />}
            </Panes>
            {isTuning && <PreferencesSheet onClose={() => setTuning(false)} />}
        </Page>
    );
}
