import { StyleSheet, View } from 'react-native';

import { calendarDayAt } from '../../functions/common/Time.js';
import { useTicking } from '../../includes/hooks/useTicking.js';
import { summaryOf, titleOf } from '../../includes/journey/JourneyWords.js';
import { useJourney } from '../../includes/journey/useJourney.js';
import { spoken } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { RADIUS, SPACE, TOUCH, useColors, WIDTH } from '../../includes/Theme.js';
import Icon from '../ui/Icon.js';
import Label from '../ui/Label.js';
import { Row } from '../ui/Layout.js';
import Tappable from '../ui/Tappable.js';

/** The bar takes its height from every screen, and the journey's own screen says the same in full size. */
const MOST_SCALE = 1.3;

/** The way back to the journey from any screen. */
export default function JourneyBar({ onPress }) {
    const colors = useColors();
    const itinerary = useJourney(({ journey }) => journey?.itinerary);
    const guidance = useJourney(state => state.guidance);
    const today = useTicking(calendarDayAt);
    if (!guidance) {
        return null;
    }
    const [title, summary] = [titleOf(guidance), summaryOf(itinerary, guidance, today)];
    const icon = guidance.trouble ? 'alert' : guidance.isRiding ? 'bus' : 'navigation-variant';
    return (
        <View style={styles.frame}>
            <View style={[styles.fill, { backgroundColor: guidance.trouble ? colors.alarm : colors.primary }]}>
                <Tappable label={spoken(title, summary, t('journey.open'))} onPress={onPress} style={styles.bar}>
                    <Icon name={icon} tone="onPrimary" />
                    <Row fills wraps>
                        <Label bold tone="onPrimary" maxFontSizeMultiplier={MOST_SCALE}>
                            {title}
                        </Label>
                        <Label tone="onPrimary" numberOfLines={2} maxFontSizeMultiplier={MOST_SCALE}>
                            {summary}
                        </Label>
                    </Row>
                    <Icon name="chevron-up" tone="onPrimary" />
                </Tappable>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {
        width: '100%',
        maxWidth: WIDTH.content,
        alignSelf: 'center',
        paddingHorizontal: SPACE.l,
        paddingVertical: SPACE.s
    },
    fill: { borderRadius: RADIUS.control + 4, overflow: 'hidden' },
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.s,
        minHeight: TOUCH,
        paddingHorizontal: SPACE.m,
        paddingVertical: SPACE.xs
    }
});
