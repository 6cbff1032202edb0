import { StyleSheet } from 'react-native';

import { useOpeners } from '../../includes/hooks/useOpeners.js';
import { useJourney } from '../../includes/journey/useJourney.js';
import { useServices } from '../../includes/Services.js';
import { t } from '../../includes/text/Text.js';
import { SPACE } from '../../includes/Theme.js';
import Banner from '../ui/Banner.js';
import Card from '../ui/Card.js';
import Label from '../ui/Label.js';
import SwitchRow from './SwitchRow.js';

const LOCATION_NOTES = { denied: 'journey.noLocation', approximate: 'journey.roughLocation' };

/** What a dark screen and the phone's settings keep the guide from doing, each with its remedy. */
export default function PhoneNotes({ isLocated }) {
    const { journeys, notifications } = useServices();
    const { openSettings } = useOpeners();
    const locationNote = LOCATION_NOTES[useJourney(state => state.locationStatus)];
    const isUnsaved = useJourney(state => state.isUnsaved);
    const keepsAwake = useJourney(({ journey }) => journey?.keepsAwake);
    const action = { label: t('common.openSettings'), onPress: openSettings };
    return (
        <>
            <Card style={styles.card}>
                <Label size="small" tone="muted">
                    {t('journey.alarmNote')}
                </Label>
                <SwitchRow
                    icon="cellphone"
                    label={t('journey.keepAwake')}
                    isOn={keepsAwake}
                    onChange={isOn => journeys.change(journey => ({ ...journey, keepsAwake: isOn }))}
                />
            </Card>
            {isUnsaved && <Banner tone="late" text={t('journey.unsaved')} />}
            {locationNote && !isLocated && <Banner icon="crosshairs-question" text={t(locationNote)} action={action} />}
            {notifications.mayRingLate && <Banner icon="alarm" text={t('reminder.mayRingLate')} action={action} />}
        </>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, paddingBottom: SPACE.xs }
});
