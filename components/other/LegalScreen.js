import { publisherDetails } from '../../includes/Publisher.js';
import { CATALOGUE, t } from '../../includes/text/Text.js';
import { Scroller } from '../ui/Content.js';
import Heading from '../ui/Heading.js';
import Label from '../ui/Label.js';
import { Column } from '../ui/Layout.js';
import Page from '../ui/Page.js';

/** The `privacy` policy or the `terms`, by `name`. */
export default function LegalScreen({ route }) {
    const { name } = route.params;
    return (
        <Page title={t(`legal.${name}.title`)}>
            <Scroller isTextOnly>
                {Object.keys(CATALOGUE.legal[name].sections).map(section => (
                    <Column key={section} gap="xs">
                        <Heading size="body" title={t(`legal.${name}.sections.${section}.heading`)} />
                        <Label selectable>{t(`legal.${name}.sections.${section}.text`, publisherDetails())}</Label>
                    </Column>
                ))}
            </Scroller>
        </Page>
    );
}
