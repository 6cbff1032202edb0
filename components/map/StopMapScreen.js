import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { stopRequest, useAnswer } from '../../includes/hooks/useAnswer.js';
import { findPole, headingLabel, polesInOrder } from '../../includes/map/Poles.js';
import { poleContent } from '../../includes/map/MapContent.js';
import { spoken } from '../../includes/text/Format.js';
import { poleTitle } from '../../includes/text/LineWords.js';
import { RADIUS, SPACE, TOUCH, useColors } from '../../includes/Theme.js';
import { Fixed } from '../ui/Content.js';
import Label from '../ui/Label.js';
import { Column } from '../ui/Layout.js';
import Loaded from '../ui/Loaded.js';
import Page from '../ui/Page.js';
import Tappable from '../ui/Tappable.js';
import MapFrame from './MapFrame.js';
import { Disc } from './MarkerViews.js';

function PoleRow({ pole, marker, isChosen, onPress }) {
    const colors = useColors();
    const heading = headingLabel(pole);
    return (
        <Tappable
            role="radio"
            aria-checked={isChosen}
            label={spoken(poleTitle(pole), heading)}
            onPress={onPress}
            style={[styles.row, isChosen && { backgroundColor: colors.container }]}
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
        </Tappable>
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
    return (
        <>
            <MapFrame markers={markers} onMarkerPress={setTappedId} />
            <ScrollView style={styles.list}>
                <Fixed>
                    <Column role="radiogroup">
                        {markers.map((marker, at) => (
                            <PoleRow
                                key={marker.id}
                                pole={poles[at]}
                                marker={marker}
                                isChosen={poles[at] === chosen}
                                onPress={() => setTappedId(marker.id)}
                            />
                        ))}
                    </Column>
                </Fixed>
            </ScrollView>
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
    list: { flexGrow: 0, maxHeight: '38%' },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.m,
        minHeight: TOUCH,
        padding: SPACE.s,
        borderRadius: RADIUS.control
    }
});
