import { dayOfDate } from '../../functions/common/Time.js';
import { isFromOdpt, LICENCE_LINKS } from '../../includes/Credits.js';
import { useOpeners } from '../../includes/hooks/useOpeners.js';
import { dotted, fullDate } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { Sheet } from '../ui/Dialogs.js';
import Label from '../ui/Label.js';
import { Column } from '../ui/Layout.js';
import ListRow from '../ui/ListRow.js';
import OdptNotice from './OdptNotice.js';

const dated = (key, date) => date && t(key, { date: fullDate(dayOfDate(date)) });

export default function OperatorSheet({ operator, onClose }) {
    const { openLink } = useOpeners();
    const links = [
        [t('operators.site'), operator.url],
        [t('operators.source'), operator.sourceUrl],
        [t('operators.licence', operator), LICENCE_LINKS[operator.licence]]
    ];
    return (
        <Sheet title={operator.name} onClose={onClose}>
            <Label>{dated('operators.until', operator.lastDate)}</Label>
            <Label size="small" tone="muted">
                {dotted(t('operators.credit', operator), dated('operators.fetched', operator.fetchedDate))}
            </Label>
            <Column>
                {links.map(
                    ([title, url]) =>
                        url && (
                            <ListRow
                                key={title}
                                role="link"
                                icon="open-in-new"
                                title={title}
                                onPress={() => openLink(url)}
                            />
                        )
                )}
            </Column>
            {isFromOdpt(operator) && <OdptNotice />}
        </Sheet>
    );
}
