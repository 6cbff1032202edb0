import { useOpeners } from '../../includes/hooks/useOpeners.js';
import { publisherDetails } from '../../includes/Publisher.js';
import { t } from '../../includes/text/Text.js';
import Heading from '../ui/Heading.js';
import Label from '../ui/Label.js';
import { Column } from '../ui/Layout.js';
import ListRow from '../ui/ListRow.js';

/** What the Public Transportation Open Data Center asks an app to state: the source, no warranty, and whom to ask. */
export default function OdptNotice() {
    const { openLink } = useOpeners();
    const { email } = publisherDetails();
    return (
        <Column gap="xs">
            <Heading size="body" title={t('operators.odpt.title')} />
            <Label size="small">{t('operators.odpt.notice')}</Label>
            <ListRow
                role="link"
                icon="email-outline"
                title={t('operators.odpt.contact')}
                detail={email}
                onPress={() => openLink(`mailto:${email}`)}
            />
        </Column>
    );
}
