import { z } from 'zod';

import { HIGHWAY_DAYS_AHEAD } from '../../functions/common/Limits.js';
import { calendarDayAt, noonOf } from '../../functions/common/Time.js';
import { areaTitle } from '../../includes/highway/CoachWords.js';
import { useEndsForm, useFieldError } from '../../includes/hooks/useEndsForm.js';
import { useTicking } from '../../includes/hooks/useTicking.js';
import { dayLabel } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import EndsCard from '../search/EndsCard.js';
import { usePicker } from '../search/usePicker.js';
import { Button } from '../ui/Buttons.js';
import { Scroller } from '../ui/Content.js';
import DateField from '../ui/DateField.js';
import Label from '../ui/Label.js';
import Page from '../ui/Page.js';

export default function HighwaySearchScreen({ navigation }) {
    const firstDay = useTicking(calendarDayAt);
    const lastDay = firstDay + HIGHWAY_DAYS_AHEAD;
    const form = useEndsForm({
        isSame: (from, to) => from.id === to.id,
        defaults: { day: firstDay },
        rules: { day: z.int().min(firstDay, 'highway.pastDate').max(lastDay, 'highway.farDate') }
    });
    const openPicker = usePicker(form.set);
    const { from, day } = form.values;
    const dayError = useFieldError(form, 'day');
    return (
        <Page title={t('highway.title')}>
            <Scroller>
                <EndsCard
                    form={form}
                    nameOf={areaTitle}
                    onPick={(field, title) =>
                        openPicker('AreaPicker', field, { title, from: field === 'to' ? from : null })
                    }
                />
                <DateField
                    mode="date"
                    canReset={false}
                    valueMs={noonOf(day)}
                    firstDay={firstDay}
                    lastDay={lastDay}
                    title={dayLabel(day)}
                    detail={t('highway.date')}
                    onChange={ms => form.set('day', calendarDayAt(ms))}
                />
                {dayError && (
                    <Label size="small" tone="alarm" role="alert">
                        {dayError}
                    </Label>
                )}
                <Button
                    kind="main"
                    icon="magnify"
                    label={t('route.search')}
                    onPress={form.submit(search => navigation.push('HighwayResults', search))}
                />
            </Scroller>
        </Page>
    );
}
