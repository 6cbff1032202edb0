import { useState } from 'react';

import { HIGHWAY_DAYS_AHEAD } from '../../functions/common/Limits.js';
import { calendarDayAt, dateOfDay } from '../../functions/common/Time.js';
import { areaTitle } from '../../includes/highway/CoachWords.js';
import { useAnswer } from '../../includes/hooks/useAnswer.js';
import { useTicking } from '../../includes/hooks/useTicking.js';
import { dayLabel } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { IconButton } from '../ui/Buttons.js';
import { Fixed } from '../ui/Content.js';
import Label from '../ui/Label.js';
import { Column, Row } from '../ui/Layout.js';
import Loaded from '../ui/Loaded.js';
import Page from '../ui/Page.js';
import CoachList from './CoachList.js';

export default function HighwayResultsScreen({ navigation, route }) {
    const { from, to, day } = route.params;
    const today = useTicking(calendarDayAt);
    const [order, setOrder] = useState('byTime');
    const result = useAnswer('highway', { from: from.id, to: to.id, date: dateOfDay(day) }, { isLive: day === today });

    return (
        <Page title={t('route.results')} fetchedAt={result.fetchedAt}>
            <Fixed fills>
                <Row isRigid>
                    <IconButton
                        icon="chevron-left"
                        label={t('highway.dayBefore')}
                        disabled={day <= today}
                        onPress={() => navigation.setParams({ day: day - 1 })}
                    />
                    <Column fills>
                        <Label size="title" bold centred>{`${areaTitle(from)} → ${areaTitle(to)}`}</Label>
                        <Label size="small" tone="muted" centred>
                            {dayLabel(day)}
                        </Label>
                    </Column>
                    <IconButton
                        icon="chevron-right"
                        label={t('highway.dayAfter')}
                        disabled={day >= today + HIGHWAY_DAYS_AHEAD}
                        onPress={() => navigation.setParams({ day: day + 1 })}
                    />
                </Row>
                <Loaded result={result}>
                    {() => <CoachList result={result} search={route.params} order={order} onOrder={setOrder} />}
                </Loaded>
            </Fixed>
        </Page>
    );
}
