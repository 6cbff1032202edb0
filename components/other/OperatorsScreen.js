import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { filterByName } from '../../functions/common/matching/Matcher.js';
import { useAnswer } from '../../includes/hooks/useAnswer.js';
import { useTextScale } from '../../includes/hooks/useTextScale.js';
import { spoken } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { SPACE } from '../../includes/Theme.js';
import SearchField from '../search/SearchField.js';
import { LongList, Fixed } from '../ui/Content.js';
import Icon from '../ui/Icon.js';
import Label from '../ui/Label.js';
import { Column } from '../ui/Layout.js';
import ListRow from '../ui/ListRow.js';
import Loaded from '../ui/Loaded.js';
import NothingHere from '../ui/NothingHere.js';
import Page from '../ui/Page.js';
import Pill from '../ui/Pill.js';
import OperatorSheet from './OperatorSheet.js';

const namesOf = ({ name, dataset, prefecture, region, keywords }) => [name, dataset, prefecture, region, ...keywords];

export default function OperatorsScreen() {
    const result = useAnswer('operators', {}, { cacheKey: 'operators' });
    const [filter, setFilter] = useState('');
    const [opened, setOpened] = useState(null);
    const isTextLarge = useTextScale() > 1.3;
    const operators = filterByName(result.answer?.operators ?? [], filter, namesOf);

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
                    mark={
                        live &&
                        (isTextLarge ? (
                            <Icon name="access-point" tone="live" />
                        ) : (
                            <Pill tone="live" icon="access-point" label={live} />
                        ))
                    }
                    onPress={() => setOpened(operator)}
                />
            </Column>
        );
    }

    return (
        <Page title={t('operators.title')} fetchedAt={result.fetchedAt}>
            <Fixed fills>
                <SearchField hint={t('operators.hint')} onSearch={setFilter} />
                <Loaded result={result}>
                    {() => (
                        <LongList
                            data={operators}
                            keyExtractor={operator => operator.id}
                            renderItem={row}
                            ListEmptyComponent={
                                <NothingHere
                                    icon="bus-alert"
                                    title={t('operators.none')}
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
