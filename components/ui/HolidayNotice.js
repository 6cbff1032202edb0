import { holidayNote } from '../../includes/text/LineWords.js';
import Banner from './Banner.js';
import Label from './Label.js';

/** Says so if any `of` these buses, legs or answers rests on assumed Sunday service. The `small` form fits a card. */
export default function HolidayNotice({ of: items, small = false }) {
    const text = holidayNote(items);
    if (!text) {
        return null;
    }
    return small ? (
        <Label size="small" tone="late">
            {text}
        </Label>
    ) : (
        <Banner tone="late" icon="calendar-question" text={text} />
    );
}
