import { useBusy } from '../../includes/hooks/useBusy.js';
import { Fixed, LongList } from '../ui/Content.js';
import { Rule } from '../ui/Layout.js';
import Loaded from '../ui/Loaded.js';

/**
 * A result's `items` to choose from. `renderRow(item, {disabled, onPress})` draws one, and all are disabled until
 * `onChoose(item)` has settled. Any other prop goes to the list.
 */
export default function ChoiceList({ result, items, renderRow, onChoose, ...rest }) {
    const [isBusy, choose] = useBusy(onChoose);
    const renderItem = ({ item }) => renderRow(item, { disabled: isBusy, onPress: () => choose(item) });
    return (
        <Fixed fills>
            <Loaded result={result}>
                {() => <LongList data={items} renderItem={renderItem} ItemSeparatorComponent={Rule} {...rest} />}
            </Loaded>
        </Fixed>
    );
}
