import { useOpeners } from '../../includes/hooks/useOpeners.js';
import { useJourney } from '../../includes/journey/useJourney.js';
import { useServices } from '../../includes/Services.js';
import { t } from '../../includes/text/Text.js';
import Banner from '../ui/Banner.js';

const LOCATION_NOTES = { denied: 'journey.noLocation', approximate: 'journey.roughLocation' };

/** What the phone's settings keep the guide from doing. */
export default function PhoneNotes({ isLocated }) {
    const { notifications } = useServices();
    const { openSettings } = useOpeners();
    const locationNote = LOCATION_NOTES[useJourney(state => state.locationStatus)];
    const isUnsaved = useJourney(state => state.isUnsaved);
    const action = { label: t('common.openSettings'), onPress: openSettings };
    return (
        <>
            {isUnsaved && <Banner tone="late" text={t('journey.unsaved')} />}
            {locationNote && !isLocated && <Banner icon="crosshairs-question" text={t(locationNote)} action={action} />}
            {notifications.mayRingLate && <Banner icon="alarm" text={t('reminder.mayRingLate')} action={action} />}
        </>
    );
}
