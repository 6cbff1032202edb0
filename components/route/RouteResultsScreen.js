import { useState } from 'react';

import { timetableDayAt } from '../../functions/common/Days.js';
import { calendarDayAt, DAY_MS, isoAt } from '../../functions/common/Time.js';
import { tripTitle } from '../../includes/route/RouteWords.js';
import { dayAndTime, dayLabel } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { Button, IconButton } from '../ui/Buttons.js';
import { Scroller } from '../ui/Content.js';
import Label from '../ui/Label.js';
import { Column, Row } from '../ui/Layout.js';
import Loaded from '../ui/Loaded.js';
import NothingHere from '../ui/NothingHere.js';
import Page from '../ui/Page.js';
import { Panes, useHasTwoPanes } from '../ui/Panes.js';
import RouteCard from './RouteCard.js';
import RouteDetail, { useShareAction } from './RouteDetail.js';
import { useRoutes } from './useRoutes.js';

export default function RouteResultsScreen({ navigation, route: { params } }) {
    const { request } = params;
    const call = useRoutes(request);
    const hasTwoPanes = useHasTwoPanes();
    const [chosenId, setChosenId] = useState(null);
    const { routes = [], lines } = call.answer ?? {};
    const shown = hasTwoPanes ? (routes.find(route => route.id === chosenId) ?? routes[0]) : undefined;
    const share = useShareAction(shown, lines);

    const isDayEdge = request.mode === 'first' || request.mode === 'last';
    const askedDay = (isDayEdge ? timetableDayAt : calendarDayAt)(Date.parse(request.time));
    const change = changes => navigation.setParams({ request: { ...request, ...changes } });
    const open = route =>
        hasTwoPanes
            ? setChosenId(route.id)
            : navigation.push('RouteDetail', { request, route, lines, fetchedAt: call.fetchedAt });

    function results({ reason, earlierTime, laterTime }) {
        if (reason) {
            return (
                <NothingHere icon="sign-direction-remove" title={t('route.none')} text={t(`route.reasons.${reason}`)}>
                    <Button label={t('route.changeSearch')} onPress={navigation.goBack} />
                    {reason === 'no_service' ? (
                        <Button
                            kind="plain"
                            label={t('route.nextDay')}
                            onPress={() => change({ time: isoAt(Date.parse(request.time) + DAY_MS) })}
                        />
                    ) : (
                        <Button
                            kind="plain"
                            label={t('search.seeOperators')}
                            onPress={() => navigation.push('Operators')}
                        />
                    )}
                </NothingHere>
            );
        }
        return (
            <>
                {routes.map(route => (
                    <RouteCard
                        key={route.id}
                        route={route}
                        lines={lines}
                        askedDay={askedDay}
                        edge={isDayEdge && request.mode}
                        isSelected={route === shown}
                        onPress={() => open(route)}
                    />
                ))}
                {laterTime && (
                    <Row>
                        <Button
                            fills
                            label={t('route.earlier')}
                            onPress={() => change({ mode: 'arrival', time: earlierTime })}
                        />
                        <Button
                            fills
                            label={t('route.later')}
                            onPress={() => change({ mode: 'departure', time: laterTime })}
                        />
                    </Row>
                )}
            </>
        );
    }

    const detail = shown ? (
        <RouteDetail key={shown.id} route={shown} lines={lines} fetchedAt={call.fetchedAt} />
    ) : (
        <NothingHere icon="sign-direction" text={t('route.detailHere')} />
    );
    return (
        <Page title={t('route.results')} actions={shown ? [share] : []} fetchedAt={call.fetchedAt}>
            <Panes detail={detail}>
                <Scroller onRefresh={call.retry}>
                    <Row>
                        <Column fills>
                            <Label size="title" bold>
                                {tripTitle(request.from, request.to)}
                            </Label>
                            <Label
                                size="small"
                                tone="muted"
                            >{`${isDayEdge ? dayLabel(askedDay) : dayAndTime(request.time)} ${t(`route.modes.${request.mode}`)}`}</Label>
                        </Column>
                        <IconButton
                            icon="swap-vertical"
                            label={t('route.reverse')}
                            onPress={() => change({ from: request.to, to: request.from })}
                        />
                    </Row>
                    <Loaded call={call}>{results}</Loaded>
                </Scroller>
            </Panes>
        </Page>
    );
}
