import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { fold } from '../../functions/common/Folding.js';
import { dayOfDate } from '../../functions/common/Time.js';
import { LICENCE_LINKS } from '../../includes/Credits.js';
import { useAnswer } from '../../includes/hooks/useAnswer.js';
import { useOpeners } from '../../includes/hooks/useOpeners.js';
import { fullDate, spoken } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { SPACE } from '../../includes/Theme.js';
import SearchField from '../search/SearchField.js';
import { LongList, Fixed } from '../ui/Content.js';
import { Sheet } from '../ui/Dialogs.js';
import Label from '../ui/Label.js';
import { Column } from '../ui/Layout.js';
import ListRow from '../ui/ListRow.js';
import Loaded from '../ui/Loaded.js';
import NothingHere from '../ui/NothingHere.js';
import Page from '../ui/Page.js';
import Pill from '../ui/Pill.js';

function OperatorSheet({ operator, onClose }) {
    const { openLink } = useOpeners();
    const links = [
        [t('operators.site'), operator.url],
        [t('operators.source'), operator.sourceUrl],
        [t('operators.licence', operator), LICENCE_LINKS[operator.licence]]
    ];
    return (
        <Sheet title={operator.name} onClose={onClose}>
            <Label>{t('operators.until', { date: fullDate(dayOfDate(operator.lastDate)) })}</Label>
            <Label size="small" tone="muted">
                {t('operators.credit', operator)}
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
        </Sheet>
    );
}

export default function OperatorsScreen() {
    const call = useAnswer('operators', {}, { cacheKey: 'operators' });
    const [filter, setFilter] = useState('');
    const [opened, setOpened] = useState(null);
    const wanted = fold(filter);
    const operators = call.answer?.operators.filter(({ name, dataset, prefecture, region }) =>
        fold([name, dataset, prefecture, region].join()).includes(wanted)
    );

    function row({ item: operator, index }) {
        const before = operators[index - 1];
        const live = operator.hasRealtime && t('tabs.approach');
        return (
            <Column>
                {operator.region !== before?.region && (
                    <Label size="title" bold role="heading" aria-level={2} style={styles.group}>
                        {operator.region}
                    </Label>
                )}
                {operator.prefecture !== before?.prefecture && operator.prefecture !== operator.region && (
                    <Label size="small" bold tone="primary" role="heading" aria-level={3} style={styles.group}>
                        {operator.prefecture}
                    </Label>
                )}
                <ListRow
                    title={operator.name}
                    detail={t('operators.shortCredit', operator)}
                    label={spoken(operator.name, t('operators.shortCredit', operator), live && t('search.hasRealtime'))}
                    mark={live && <Pill tone="live" icon="access-point" label={live} />}
                    onPress={() => setOpened(operator)}
                />
            </Column>
        );
    }

    return (
        <Page title={t('operators.title')} fetchedAt={call.fetchedAt}>
            <Fixed fills>
                <SearchField hint={t('operators.hint')} onSearch={setFilter} />
                <Loaded call={call}>
                    {() => (
                        <LongList
                            data={operators}
                            keyExtractor={operator => operator.id}
                            renderItem={row}
                            ListEmptyComponent={
                                <NothingHere
                                    icon="bus-alert"
                                    title={t('search.unsupported')}
                                    text={t('operators.noneText')}
                                />
                            }
                        />
                    )}
                </Loaded>
            </Fixed>
            {opened && <OperatorSheet operator={opened} onClose={() => setOpened(null)} />}
        </Page>
    );
}

const styles = StyleSheet.create({
    group: { paddingHorizontal: SPACE.s, paddingTop: SPACE.s }
});
