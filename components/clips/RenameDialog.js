import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, TextInput } from 'react-native';
import { z } from 'zod';

import { useServices } from '../../includes/Services.js';
import { ClipName } from '../../includes/clips/Clips.js';
import { t } from '../../includes/text/Text.js';
import { FONT, RADIUS, SPACE, useColors } from '../../includes/Theme.js';
import { Dialog } from '../ui/Dialogs.js';
import Label from '../ui/Label.js';

const resolver = zodResolver(z.object({ name: ClipName }));

export default function RenameDialog({ clip, onClose }) {
    const colors = useColors();
    const { clips } = useServices();
    const form = useForm({ resolver, defaultValues: { name: clip.name }, mode: 'onChange' });
    const {
        field: { onChange },
        fieldState: { error }
    } = useController({ control: form.control, name: 'name' });
    // A failed save keeps the dialog open, so that the typed name is not lost.
    const save = form.handleSubmit(({ name }) =>
        clips.rename(clip.id, name).then(onClose, () => form.setError('name', { message: 'common.saveFailed' }))
    );
    return (
        <Dialog
            keepsInput
            title={t('clips.rename')}
            confirm={{ label: t('common.save'), onPress: save }}
            onClose={onClose}
        >
            <Label size="small" tone="muted">
                {t('clips.nameRule')}
            </Label>
            <TextInput
                autoFocus
                selectTextOnFocus
                aria-label={t('clips.name')}
                defaultValue={clip.name}
                style={[styles.input, { color: colors.text, borderColor: error ? colors.alarm : colors.primary }]}
                enterKeyHint="done"
                onChangeText={onChange}
                onSubmitEditing={() => save()}
            />
            {error && (
                <Label size="small" tone="alarm" role="alert">
                    {t(error.message)}
                </Label>
            )}
        </Dialog>
    );
}

const styles = StyleSheet.create({
    input: {
        borderWidth: 2,
        borderRadius: RADIUS.control,
        padding: SPACE.m,
        fontFamily: FONT.regular,
        fontSize: 16,
        includeFontPadding: false
    }
});
