import { useBusy } from '../../includes/hooks/useBusy.js';
import { useOpeners } from '../../includes/hooks/useOpeners.js';
import { t } from '../../includes/text/Text.js';
import Banner from '../ui/Banner.js';
import { Button } from '../ui/Buttons.js';
import { Skeleton } from '../ui/Loaded.js';
import NothingHere from '../ui/NothingHere.js';

/** Why no nearby stops can be shown, by the `status` of usePosition, and what the rider can do about it. */
export default function WithoutPosition({ status, ask, onSearch }) {
    const { openSettings } = useOpeners();
    const [isBusy, askAgain] = useBusy(ask);
    const settings = { label: t('common.openSettings'), onPress: openSettings };
    if (status === 'locating') {
        return <Skeleton />;
    }
    if (status === 'denied') {
        return <Banner tone="late" icon="map-marker-off-outline" text={t('approach.denied')} action={settings} />;
    }
    if (status === 'approximate') {
        return (
            <NothingHere
                icon="crosshairs-question"
                title={t('approach.approximateTitle')}
                text={t('approach.approximateText')}
            >
                <Button kind="main" {...settings} />
                <Button kind="plain" icon="magnify" label={t('approach.searchByName')} onPress={onSearch} />
            </NothingHere>
        );
    }
    const [topic, label] = status === 'noFix' ? ['noFix', t('common.retry')] : ['ask', t('approach.allow')];
    return (
        <NothingHere icon="crosshairs-gps" title={t(`approach.${topic}Title`)} text={t(`approach.${topic}Text`)}>
            <Button kind="main" label={label} isBusy={isBusy} onPress={askAgain} />
        </NothingHere>
    );
}
