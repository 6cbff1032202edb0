import { StyleSheet } from 'react-native';

import { spoken } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { RADIUS, SPACE, TOUCH, useColors } from '../../includes/Theme.js';
import { IconButton } from '../ui/Buttons.js';
import Icon from '../ui/Icon.js';
import Label from '../ui/Label.js';
import { Row } from '../ui/Layout.js';
import Tappable from '../ui/Tappable.js';

/** 降りるバス停: the Stop that a board is narrowed `to`, or an invitation to choose one. */
export default function DestinationField({ to, onPress, onClear }) {
    const colors = useColors();
    const caption = t(to ? 'between.to' : 'approach.narrow');
    return (
        <Row gap="none" isRigid style={[styles.box, { backgroundColor: to ? colors.container : colors.variant }]}>
            <Tappable label={spoken(caption, to?.name)} onPress={onPress} style={[styles.box, styles.field]}>
                <Icon name={to ? 'map-marker' : 'map-marker-outline'} tone={to ? 'primary' : 'muted'} />
                <Row fills wraps>
                    <Label size={to ? 'small' : 'body'} tone="muted" maxFontSizeMultiplier={1.3}>
                        {caption}
                    </Label>
                    {to && <Label bold>{to.name}</Label>}
                </Row>
            </Tappable>
            {to && <IconButton icon="close" label={t('approach.showAll')} onPress={onClear} />}
        </Row>
    );
}

const styles = StyleSheet.create({
    box: { borderRadius: RADIUS.card },
    field: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.s,
        minHeight: TOUCH,
        paddingLeft: SPACE.l,
        paddingVertical: SPACE.xs
    }
});
