import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { stopRequest, useAnswer } from '../../includes/hooks/useAnswer.js';
import { useTextScale } from '../../includes/hooks/useTextScale.js';
import { findPole, headingLabel, polesInOrder } from '../../includes/map/Poles.js';
import { poleContent } from '../../includes/map/MapContent.js';
import { spoken } from '../../includes/text/Format.js';
import { poleTitle } from '../../includes/text/LineWords.js';
import { SPACE, useColors, usePaints } from '../../includes/Theme.js';
import { Fixed, LongList } from '../ui/Content.js';
import Label from '../ui/Label.js';
import { Column } from '../ui/Layout.js';
import Loaded from '../ui/Loaded.js';
import Page from '../ui/Page.js';
import RowFrame from '../ui/RowFrame.js';
import MapFrame from './MapFrame.js';
import { Disc } from './MarkerViews.js';

/** The room that the list is given for each pole, in px. A long list must know its height before its rows. */
const ROW_HEIGHT = 80;

function PoleRow({ pole, marker, isChosen, onPress }) {
    const { fill } = usePaints();
    const heading = headingLabel(pole);
    return (
        <RowFrame
            role="radio"
            aria-checked={isChosen}
            label={spoken(poleTitle(pole), heading)}
            onPress={onPress}
            isDense
            style={isChosen && fill.container}
        >
            <Disc marker={marker} size={28} />
            <Column fills>
                <Label bold>{poleTitle(pole)}</Label>
                {heading && (
                    <Label size="small" tone="muted">
                        {heading}
                    </Label>
                )}
            </Column>
        </RowFrame>
    );
}

/** A terminal's poles stand too close to read, so each also has a row, which picks it out. The `given` one is first. */
function PoleMap({ stop, given }) {
    const colors = useColors();
    const asked = given && findPole(stop.poles, given);
    const poles = polesInOrder(stop.poles, asked);
    const [tappedId, setTappedId] = useState(null);
    const chosen = tappedId ? poles[tappedId] : asked;
    const { markers } = poleContent(poles, chosen, colors);
    const listHeight = poles.length * ROW_HEIGHT * useTextScale();
    const renderItem = ({ item: pole, index }) => (
        <PoleRow
            pole={pole}
            marker={markers[index]}
            isChosen={pole === chosen}
            onPress={() => setTappedId(markers[index].id)}
        />
    );
    return (
        <>
            <MapFrame markers={markers} onMarkerPress={setTappedId} />
            <View role="radiogroup" style={[styles.list, { height: listHeight }]}>
                <Fixed fills>
                    <LongList data={poles} renderItem={renderItem} contentContainerStyle={styles.rows} />
                </Fixed>
            </View>
        </>
    );
}

export default function StopMapScreen({ route: { params } }) {
    const result = useAnswer(...stopRequest(params.stopId));
    return (
        <Page title={params.stopName} fetchedAt={result.fetchedAt}>
            {result.answer ? (
                <PoleMap stop={result.answer.stop} given={params.pole} />
            ) : (
                <Fixed>
                    <Loaded result={result} />
                </Fixed>
            )}
        </Page>
    );
}

const styles = StyleSheet.create({
    list: { maxHeight: '38%' },
    rows: { paddingVertical: SPACE.s }
});
