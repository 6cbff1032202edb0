import { DATA_CREDITS } from '../../includes/Credits.js';
import { useOpeners } from '../../includes/hooks/useOpeners.js';
import { t } from '../../includes/text/Text.js';
import { RowsCard } from '../ui/Card.js';
import { Scroller } from '../ui/Content.js';
import Label from '../ui/Label.js';
import ListRow from '../ui/ListRow.js';
import Page from '../ui/Page.js';
import OdptNotice from './OdptNotice.js';

export default function CreditsScreen({ navigation }) {
    const { openLink } = useOpeners();
    return (
        <Page title={t('about.credits')}>
            <Scroller>
                <RowsCard>
                    <ListRow
                        title={t('about.busData')}
                        detail={t('about.busDataText')}
                        onPress={() => navigation.push('Operators')}
                    />
                    {Object.entries(DATA_CREDITS).map(([use, [credit, url]]) => (
                        <ListRow
                            key={use}
                            role="link"
                            title={t(`about.sources.${use}`)}
                            detail={credit}
                            onPress={() => openLink(url)}
                        />
                    ))}
                </RowsCard>
                <Label size="small" tone="muted">
                    {t('about.adapted')}
                </Label>
                <OdptNotice />
            </Scroller>
        </Page>
    );
}
