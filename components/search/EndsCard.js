import { StyleSheet } from 'react-native';

import { spoken } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { RADIUS, SPACE } from '../../includes/Theme.js';
import { IconButton } from '../ui/Buttons.js';
import Card from '../ui/Card.js';
import Icon from '../ui/Icon.js';
import Label from '../ui/Label.js';
import { Column, Rule } from '../ui/Layout.js';
import Tappable from '../ui/Tappable.js';

const ICONS = { from: 'circle-outline', to: 'map-marker' };

/** The `from` and `to` fields of a form from `useEndsForm`, with a swap button. */
export default function EndsCard({ form, titles = { from: t('route.from'), to: t('route.to') }, nameOf, onPick }) {
    const { values, errors } = form;

    function swap() {
        form.set('from', values.to);
        form.set('to', values.from);
    }

    function field(name) {
        const text = values[name] ? nameOf(values[name]) : t('route.choose');
        const error = errors[name] && t(errors[name].message);
        return (
            <Tappable
                label={spoken(titles[name], text, error)}
                onPress={() => onPick(name, titles[name])}
                style={styles.field}
            >
                <Icon name={ICONS[name]} tone="primary" size={20} />
                <Column fills>
                    <Label size="small" tone="muted">
                        {titles[name]}
                    </Label>
                    <Label size="title" bold={Boolean(values[name])} tone={values[name] ? 'text' : 'muted'}>
                        {text}
                    </Label>
                    {error && (
                        <Label size="small" tone="alarm" aria-live="polite">
                            {error}
                        </Label>
                    )}
                </Column>
            </Tappable>
        );
    }

    return (
        <Card style={styles.card}>
            <Column fills>
                {field('from')}
                <Rule />
                {field('to')}
            </Column>
            <IconButton icon="swap-vertical" label={t('route.swap')} onPress={swap} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', padding: SPACE.s, gap: SPACE.xs },
    field: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m, padding: SPACE.s, borderRadius: RADIUS.control }
});
