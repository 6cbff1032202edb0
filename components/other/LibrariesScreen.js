import { useState } from 'react';

import libraries from '../../assets/libraries.json';
import { useOpeners } from '../../includes/hooks/useOpeners.js';
import { t } from '../../includes/text/Text.js';
import { Button } from '../ui/Buttons.js';
import { LongList, Fixed } from '../ui/Content.js';
import { Sheet } from '../ui/Dialogs.js';
import Label from '../ui/Label.js';
import { Rule } from '../ui/Layout.js';
import ListRow from '../ui/ListRow.js';
import Page from '../ui/Page.js';

export default function LibrariesScreen() {
    const { openLink } = useOpeners();
    const [opened, setOpened] = useState(null);
    return (
        <Page title={t('about.libraries')}>
            <Fixed fills>
                <LongList
                    data={libraries}
                    renderItem={({ item }) => (
                        <ListRow title={item.name} detail={item.licence} onPress={() => setOpened(item)} />
                    )}
                    ItemSeparatorComponent={Rule}
                />
            </Fixed>
            {opened && (
                <Sheet title={opened.name} onClose={() => setOpened(null)}>
                    {opened.copyright && <Label size="small">{opened.copyright}</Label>}
                    {opened.licence.split(' AND ').map(licence => (
                        <Button
                            key={licence}
                            icon="open-in-new"
                            label={t('operators.licence', { licence })}
                            onPress={() => openLink(`https://spdx.org/licenses/${licence}.html`)}
                        />
                    ))}
                </Sheet>
            )}
        </Page>
    );
}
