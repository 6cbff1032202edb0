import Icon from '../ui/Icon.js';
import ListRow from '../ui/ListRow.js';

/** One row of several, of which the rider chooses one. */
export default function ChoiceRow({ isChosen, ...rest }) {
    const mark = <Icon name={isChosen ? 'radiobox-marked' : 'radiobox-blank'} tone="primary" />;
    return <ListRow role="radio" aria-checked={isChosen} mark={mark} {...rest} />;
}
