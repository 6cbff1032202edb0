import { StyleSheet } from 'react-native';
import Sortable from 'react-native-sortables';

import { useAboutClip } from '../../includes/clips/useAboutClip.js';
import { useStored } from '../../includes/Services.js';
import { t } from '../../includes/text/Text.js';
import { SPACE, useColors } from '../../includes/Theme.js';
import { IconButton } from '../ui/Buttons.js';
import Card from '../ui/Card.js';
import Label from '../ui/Label.js';
import { Column } from '../ui/Layout.js';
import { useLock } from '../ui/Lock.js';

/** A clip on the edit screen. `onAsk(question, about)` opens `move`, `rename` or `delete`. */
export default function ClipRow({ clip, onAsk }) {
    const colors = useColors();
    const { isLocked, gate } = useLock();
    const about = useAboutClip(clip);
    const hasNamesake = useStored('clips').some(other => other.id !== clip.id && other.name === clip.name);
    const name = clip.name + (hasNamesake ? t('common.aside', { text: about }) : '');
    const label = t('clips.reorderNamed', { name });
    const asks = question => () => onAsk(question, about);
    return (
        <Card style={[styles.row, { backgroundColor: colors.background }]}>
            <Sortable.Handle>
                <IconButton
                    icon={isLocked ? 'lock-outline' : 'drag-horizontal-variant'}
                    tone="muted"
                    label={isLocked ? t('lock.spoken', { label }) : label}
                    onPress={gate('reorder', asks('move'))}
                    // A long press is the start of a drag, and must not end as a tap.
                    onLongPress={gate('reorder', () => {})}
                    delayLongPress={200}
                />
            </Sortable.Handle>
            <Column fills>
                <Label bold>{clip.name}</Label>
                <Label size="small" tone="muted">
                    {about}
                </Label>
            </Column>
            <IconButton icon="pencil-outline" label={t('clips.renameNamed', { name })} onPress={asks('rename')} />
            <IconButton
                icon="trash-can-outline"
                tone="alarm"
                label={t('clips.deleteNamed', { name })}
                onPress={asks('delete')}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: SPACE.xs, paddingVertical: SPACE.s }
});
