import { findClip } from '../../includes/clips/Clips.js';
import { isPair } from '../../includes/clips/Targets.js';
import { useStored } from '../../includes/Services.js';
import { t } from '../../includes/text/Text.js';
import { Button } from '../ui/Buttons.js';
import { useAddClip } from './useAddClip.js';

/** Adds a target to My Timetable, and says when it is there already. */
export default function ClipButton({ target }) {
    const addClip = useAddClip();
    const isAdded = findClip(useStored('clips'), target);
    const invitation = isPair(target) ? 'clips.addPair' : 'clips.add';
    return (
        <Button
            icon={isAdded ? 'bookmark-check' : 'bookmark-plus-outline'}
            label={t(isAdded ? 'clips.isAdded' : invitation)}
            onPress={() => addClip(target)}
        />
    );
}
