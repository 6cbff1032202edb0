import { StyleSheet } from 'react-native';

import { departedWords } from '../../includes/buses/BusWords.js';
import { useAnswer } from '../../includes/hooks/useAnswer.js';
import { runKeyOf } from '../../includes/journey/Itinerary.js';
import { signOf } from '../../includes/live/BusStatus.js';
import { spoken } from '../../includes/text/Format.js';
import { lineWithId } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import { SPACE } from '../../includes/Theme.js';
import BusFacts from '../ui/BusFacts.js';
import Label from '../ui/Label.js';
import { BusTitle } from '../ui/LineBadge.js';
import NothingHere from '../ui/NothingHere.js';
import Page from '../ui/Page.js';
import Tappable from '../ui/Tappable.js';
import ChoiceList from './ChoiceList.js';
import { useStartJourney } from './useStartJourney.js';

function DepartedRow({ bus, line, ...rest }) {
    const { detail, status } = departedWords(bus);
    return (
        <Tappable label={spoken(signOf(bus, line), detail, status.label)} style={styles.row} {...rest}>
            <BusTitle line={line} headsign={bus.headsign} via={bus.via} />
            <BusFacts detail={detail} statuses={[status]} />
        </Tappable>
    );
}

/** For a rider who is already aboard: the buses that have left their stop. */
export default function JustLeftScreen({ navigation, route: { params } }) {
    const { stopId, toStopId } = params;
    const result = useAnswer('departed', { stopId, toStopId }, { isLive: true });
    const { startRide, question } = useStartJourney();
    const { buses, lines } = result.answer ?? {};
    function choose(bus) {
        const run = runKeyOf(bus, stopId);
        return toStopId
            ? startRide({ ...run, toStopId }, { isAboard: true })
            : navigation.push('AlightPicker', { run, isAboard: true });
    }
    return (
        <Page title={t('journey.aboardTitle')}>
            <ChoiceList
                result={result}
                items={buses}
                renderRow={(bus, press) => <DepartedRow bus={bus} line={lineWithId(lines, bus.lineId)} {...press} />}
                onChoose={choose}
                ListHeaderComponent={
                    buses?.length > 0 && (
                        <Label size="small" tone="muted">
                            {t('journey.aboardHint')}
                        </Label>
                    )
                }
                ListEmptyComponent={<NothingHere icon="bus-clock" text={t('journey.noneLeft')} />}
            />
            {question}
        </Page>
    );
}

const styles = StyleSheet.create({
    row: { gap: SPACE.xs, paddingVertical: SPACE.m }
});
