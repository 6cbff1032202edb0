import { useState } from 'react';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { useServices, useStored } from '../../includes/Services.js';
import { t } from '../../includes/text/Text.js';
import { SPACE } from '../../includes/Theme.js';
import { Fixed } from '../ui/Content.js';
import { Dialog, Sheet } from '../ui/Dialogs.js';
import Label from '../ui/Label.js';
import { Column } from '../ui/Layout.js';
import ListRow from '../ui/ListRow.js';
import LockRow, { useLock } from '../ui/Lock.js';
import Page from '../ui/Page.js';
import ClipRow from './ClipRow.js';
import NoClips from './NoClips.js';
import RenameDialog from './RenameDialog.js';

/** Reordering for those who cannot drag: a tap on the handle opens it. */
function MoveSheet({ clip, ids, onReorder, onClose }) {
    const index = ids.indexOf(clip.id);
    function move(step) {
        const others = ids.filter(id => id !== clip.id);
        onReorder([...others.slice(0, index + step), clip.id, ...others.slice(index + step)]);
        onClose();
    }
    return (
        <Sheet title={t('clips.reorderNamed', clip)} onClose={onClose}>
            <Column>
                <ListRow icon="arrow-up" title={t('clips.moveUp')} disabled={index === 0} onPress={() => move(-1)} />
                <ListRow
                    icon="arrow-down"
                    title={t('clips.moveDown')}
                    disabled={index === ids.length - 1}
                    onPress={() => move(1)}
                />
            </Column>
        </Sheet>
    );
}

export default function ClipEditScreen() {
    const { clips: store, notices } = useServices();
    const clips = useStored('clips');
    const { isLocked } = useLock();
    const scroller = useAnimatedRef();
    const [{ question, clip, about }, setAsking] = useState({});
    const [failedDrags, setFailedDrags] = useState(0);
    const close = () => setAsking({});

    async function reorder(ids) {
        // The list keeps a dragged order by itself, so after a failed save it is started afresh from the stored one.
        if (!(await notices.saving(store.reorder(ids)))) {
            setFailedDrags(count => count + 1);
        }
    }

    function remove() {
        close();
        notices.saving(store.remove(clip.id));
    }

    return (
        <Page title={t('clips.editTitle')}>
            <Animated.ScrollView ref={scroller}>
                <Fixed>
                    {clips.length === 0 ? (
                        <NoClips />
                    ) : (
                        !isLocked && (
                            <Label size="small" tone="muted">
                                {t('clips.dragHint')}
                            </Label>
                        )
                    )}
                    <Sortable.Grid
                        key={failedDrags}
                        customHandle
                        columns={1}
                        rowGap={SPACE.s}
                        activeItemScale={1.03}
                        overDrag="vertical"
                        sortEnabled={!isLocked}
                        scrollableRef={scroller}
                        data={clips}
                        renderItem={({ item }) => (
                            <ClipRow
                                clip={item}
                                onAsk={(asked, words) => setAsking({ question: asked, clip: item, about: words })}
                            />
                        )}
                        onDragEnd={({ data }) => reorder(data.map(each => each.id))}
                    />
                    {clips.length > 0 && <LockRow feature="reorder" />}
                </Fixed>
            </Animated.ScrollView>
            {question === 'rename' && <RenameDialog clip={clip} onClose={close} />}
            {question === 'move' && (
                <MoveSheet clip={clip} ids={clips.map(each => each.id)} onReorder={reorder} onClose={close} />
            )}
            {question === 'delete' && (
                <Dialog
                    title={t('clips.deleteTitle')}
                    text={t('clips.deleteText', { name: clip.name, about })}
                    confirm={{ kind: 'danger', label: t('common.delete'), onPress: remove }}
                    onClose={close}
                />
            )}
        </Page>
    );
}
