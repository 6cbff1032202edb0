import { StyleSheet } from 'react-native';

import { useOpeners } from '../../includes/hooks/useOpeners.js';
import { noticeMinutes } from '../../includes/journey/Alarms.js';
import { rearmed } from '../../includes/journey/Changes.js';
import { legsOf } from '../../includes/journey/Legs.js';
import { useJourney } from '../../includes/journey/useJourney.js';
import { useServices } from '../../includes/Services.js';
import { t } from '../../includes/text/Text.js';
import { SPACE } from '../../includes/Theme.js';
import Banner from '../ui/Banner.js';
import { Button } from '../ui/Buttons.js';
import Card from '../ui/Card.js';
import Label from '../ui/Label.js';
import { Row } from '../ui/Layout.js';
import SwitchRow from './SwitchRow.js';

export default function AlarmCard({ itinerary, guidance }) {
    const { journeys } = useServices();
    const { openSettings } = useOpeners();
    const wantsAlarm = useJourney(({ journey }) => journey?.wantsAlarm);
    const mayNotify = useJourney(state => state.mayNotify);
    const leg = legsOf(itinerary)[guidance.legIndex];
    const minutes = noticeMinutes(leg);
    const rangEarly = minutes ? guidance.minutesLeft > minutes + 1 : guidance.stopsLeft > 1 && guidance.minutesLeft > 1;

    return (
        <>
            {wantsAlarm && !mayNotify && (
                <Banner
                    tone="late"
                    icon="bell-off-outline"
                    text={t('journey.noNotifications')}
                    action={{ label: t('common.openSettings'), onPress: openSettings }}
                />
            )}
            <Card style={styles.card}>
                <SwitchRow
                    icon="bell-ring-outline"
                    label={minutes ? t('journey.timedAlarm', { minutes }) : t('journey.alarm')}
                    isOn={wantsAlarm}
                    onChange={isOn => journeys.change(journey => ({ ...journey, wantsAlarm: isOn }))}
                />
                {wantsAlarm && guidance.hasRung && (
                    <Row apart wraps style={styles.rung}>
                        <Label size="small" tone="muted">
                            {t('journey.hasRung')}
                        </Label>
                        {(rangEarly || !guidance.isRiding) && (
                            <Button
                                kind="plain"
                                label={t('journey.ringAgain')}
                                onPress={() => journeys.change(rearmed)}
                            />
                        )}
                    </Row>
                )}
            </Card>
        </>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, paddingVertical: SPACE.xs },
    rung: { paddingBottom: SPACE.s }
});
