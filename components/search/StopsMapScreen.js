import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { placeOfStop } from '../../functions/common/Places.js';
import { stopsContent } from '../../includes/map/MapContent.js';
import { useFirstView } from '../../includes/search/useFirstView.js';
import { useKnownPosition } from '../../includes/search/useKnownPosition.js';
import { useStopsInView } from '../../includes/search/useStopsInView.js';
import { t } from '../../includes/text/Text.js';
import { useColors } from '../../includes/Theme.js';
import MapFrame from '../map/MapFrame.js';
import { Button } from '../ui/Buttons.js';
import { Fixed } from '../ui/Content.js';
import { Column } from '../ui/Layout.js';
import { ResultError, SkeletonLine } from '../ui/Loaded.js';
import Page from '../ui/Page.js';
import RouteFromHere from './RouteFromHere.js';
import StopRow from './StopRow.js';
import { usePickerAnswer } from './usePicker.js';

/** The Stop that is picked out on the map. From a picker it is handed back, as a Place if the picker `wantsPlace`. */
function ChosenStop({ stop, position, navigation, params: { next = 'StopApproach', returnTo, wantsPlace } }) {
    const answer = usePickerAnswer();
    const open = () => navigation.push(next, { stopId: stop.id, stopName: stop.name });
    const choose = () => answer(wantsPlace ? placeOfStop(stop) : stop);
    return (
        <Column gap="s">
            <StopRow stop={stop} position={position} leadsOn={!returnTo} onPick={returnTo ? choose : open} />
            {returnTo ? (
                <Button kind="main" label={t('map.chooseStop')} onPress={choose} />
            ) : (
                <RouteFromHere stop={stop} />
            )}
        </Column>
    );
}

/** The Stops around any point, loaded as the map is moved. Until one is tapped, the one in the middle is picked out. */
export default function StopsMapScreen({ navigation, route: { params = {} } }) {
    const colors = useColors();
    const located = useKnownPosition();
    const { position, area } = located;
    const start = useFirstView(located);
    const [region, setRegion] = useState(null);
    const [tappedId, setTappedId] = useState(null);
    const [returns, setReturns] = useState(0);
    const { stops, notice, result } = useStopsInView(region ?? start);
    const chosen = stops.find(stop => stop.id === tappedId) ?? stops[0];
    const isOpening = notice === 'loading' && !result.answer;
    const returnToRider = { icon: 'crosshairs-gps', label: t('map.toRider'), onPress: () => setReturns(returns + 1) };
    return (
        <Page title={t('map.stopsTitle')} actions={area ? [returnToRider] : []}>
            <MapFrame
                key={returns}
                {...stopsContent(stops, { chosen, position, colors })}
                start={start}
                notice={notice && t(`map.notices.${notice}`)}
                onRegionChange={setRegion}
                onMarkerPress={setTappedId}
            />
            {(chosen || result.error || isOpening) && (
                <ScrollView style={styles.panel} alwaysBounceVertical={false}>
                    <Fixed>
                        <ResultError {...result} answer={chosen} />
                        {isOpening && <SkeletonLine width="60%" />}
                        {chosen && (
                            <ChosenStop stop={chosen} position={position} navigation={navigation} params={params} />
                        )}
                    </Fixed>
                </ScrollView>
            )}
        </Page>
    );
}

const styles = StyleSheet.create({
    // It has its usual height from the start, so that the map is not resized when the Stops come.
    panel: { flexGrow: 0, minHeight: 132 }
});
