import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { calendarDayAt, noonOf } from '../../functions/common/Time.js';
import { useToday } from '../../includes/hooks/useTicking.js';
import { tripTitle } from '../../includes/route/RouteWords.js';
import { isFirstOrLast, searchTimeAt } from '../../includes/route/Searches.js';
import { askedDayOf, preferencesLabel, whenLabel } from '../../includes/route/SearchWords.js';
import { useServices } from '../../includes/Services.js';
import { dotted, spoken } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { RADIUS, TOUCH } from '../../includes/Theme.js';
import Icon from '../ui/Icon.js';
import Label from '../ui/Label.js';
import { Row } from '../ui/Layout.js';
import Tappable from '../ui/Tappable.js';

/** What was asked. A tap changes its time, as for coming home some hours after arriving. */
export default function SearchHeading({ request, onSearch }) {
    const { DatePicker } = useServices();
    const today = useToday();
    const [isPicking, setPicking] = useState(false);
    const title = tripTitle(request.from, request.to);
    const when = dotted(whenLabel(request), preferencesLabel(request.preferences));
    const searchAt = ms => onSearch({ time: searchTimeAt(ms) });
    const picker = isFirstOrLast(request.mode)
        ? { mode: 'date', valueMs: noonOf(askedDayOf(request)), onPick: ms => searchAt(noonOf(calendarDayAt(ms))) }
        : { mode: 'datetime', valueMs: Date.parse(request.time), onPick: searchAt };
    return (
        <>
            <Tappable
                label={spoken(title, when, t('route.changeTime'))}
                style={styles.heading}
                onPress={() => setPicking(true)}
            >
                <Label size="title" bold>
                    {title}
                </Label>
                <Row gap="xs">
                    <Label size="small" tone="muted">
                        {when}
                    </Label>
                    <Icon name="chevron-down" size={18} tone="primary" />
                </Row>
            </Tappable>
            {isPicking && <DatePicker {...picker} firstDay={today} onClose={() => setPicking(false)} />}
        </>
    );
}

const styles = StyleSheet.create({
    heading: { minHeight: TOUCH, justifyContent: 'center', borderRadius: RADIUS.control }
});
