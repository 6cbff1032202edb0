import { useState } from 'react';

import { areaTitle } from '../../includes/highway/CoachWords.js';
import { useAnswer } from '../../includes/hooks/useAnswer.js';
import { t } from '../../includes/text/Text.js';
import SearchField from '../search/SearchField.js';
import Unsupported from '../search/Unsupported.js';
import { usePickerAnswer } from '../search/usePicker.js';
import { LongList, Fixed } from '../ui/Content.js';
import Heading from '../ui/Heading.js';
import { Rule } from '../ui/Layout.js';
import ListRow from '../ui/ListRow.js';
import Loaded from '../ui/Loaded.js';
import Page from '../ui/Page.js';

export default function AreaPickerScreen({ route }) {
    const { title, from } = route.params;
    const [text, setText] = useState('');
    const answer = usePickerAnswer();
    const result = useAnswer('areas', { q: text, from: from?.id }, { keepsLast: true });
    const row = ({ item }) => (
        <ListRow
            icon={item.kind === 'airport' ? 'airplane' : 'city-variant-outline'}
            title={areaTitle(item)}
            detail={item.prefecture}
            onPress={() => answer(item)}
        />
    );
    return (
        <Page title={title}>
            <Fixed fills>
                <SearchField hint={t('highway.areaHint')} onSearch={setText} />
                {from && <Heading size="body" title={t('highway.reachable', from)} />}
                <Loaded result={result}>
                    {({ areas }) => (
                        <LongList
                            data={areas}
                            keyExtractor={area => area.id}
                            renderItem={row}
                            ItemSeparatorComponent={Rule}
                            ListEmptyComponent={<Unsupported title={t('highway.noAreas')} />}
                        />
                    )}
                </Loaded>
            </Fixed>
        </Page>
    );
}
