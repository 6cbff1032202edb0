import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useFieldError } from '../../includes/hooks/useEndsForm.js';
import { spoken } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { SPACE } from '../../includes/Theme.js';
import { IconButton } from '../ui/Buttons.js';
import Card from '../ui/Card.js';
import Icon from '../ui/Icon.js';
import Label from '../ui/Label.js';
import { Column, Rule } from '../ui/Layout.js';
import RowFrame from '../ui/RowFrame.js';

const ICONS = { from: 'circle-outline', to: 'map-marker' };

const EndRow = memo(function EndRow({ form, name, title, error, nameOf, onPick }) {
    const value = form.values[name];
    const text = value ? nameOf(value) : t('route.choose');
    return (
        <RowFrame label={spoken(title, text, error)} onPress={() => onPick(name, title)}>
            <Icon name={ICONS[name]} tone="primary" size={20} />
            <Column fills>
                <Label size="small" tone="muted">
                    {title}
                </Label>
                <Label size="title" bold={Boolean(value)} tone={value ? 'text' : 'muted'}>
                    {text}
                </Label>
                {error && (
                    <Label size="small" tone="alarm" aria-live="polite">
                        {error}
                    </Label>
                )}
            </Column>
        </RowFrame>
    );
});

const EndField = props => <EndRow {...props} error={useFieldError(props.form, props.name)} />;

/** The `from` and `to` fields of a form from `useEndsForm`, with a swap button. */
export default function EndsCard({ form, titles = { from: t('route.from'), to: t('route.to') }, ...rest }) {
    function swap() {
        const { from, to } = form.values;
        form.set('from', to);
        form.set('to', from);
    }

    return (
        <Card style={styles.card}>
            <Column fills>
                <EndField form={form} name="from" title={titles.from} {...rest} />
                <Rule />
                <EndField form={form} name="to" title={titles.to} {...rest} />
            </Column>
            <IconButton icon="swap-vertical" label={t('route.swap')} onPress={swap} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', padding: SPACE.s, gap: SPACE.xs }
});
