import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '../../includes/text/Text.js';
import { SPACE } from '../../includes/Theme.js';
import { Button } from '../ui/Buttons.js';
import { LongList } from '../ui/Content.js';
import Heading from '../ui/Heading.js';
import Label from '../ui/Label.js';
import { Column, Rule } from '../ui/Layout.js';
import PlaceRow from './PlaceRow.js';
import StopRow from './StopRow.js';

const itemsOf = ({ title, note, stops = [], places = [], hasMore }) => [
    ...(title ? [{ type: 'heading', title, note }] : []),
    ...stops.map(stop => ({ type: 'stop', stop })),
    ...places.map(place => ({ type: 'place', place })),
    ...(hasMore ? [{ type: 'more' }] : [])
];

const RuleBetweenRows = ({ leadingItem, trailingItem }) => leadingItem.type === trailingItem.type && <Rule />;

function SectionHeading({ title, note }) {
    return (
        <Column style={styles.heading}>
            <Heading size="body" title={title} />
            {note && (
                <Label size="small" tone="muted">
                    {note}
                </Label>
            )}
        </Column>
    );
}

/** The `sections` that were found for a `text`. Any other prop goes to the list. */
export default function ResultList({ text, sections, position, onPickStop, onPickPlace, onMoreStops, ...rest }) {
    const list = useRef(null);
    useEffect(() => {
        list.current.scrollToOffset({ offset: 0, animated: false });
    }, [text]);
    const draw = {
        heading: ({ title, note }) => <SectionHeading title={title} note={note} />,
        stop: ({ stop }) => <StopRow stop={stop} position={position} onPick={onPickStop} />,
        place: ({ place }) => <PlaceRow place={place} position={position} onPick={onPickPlace} />,
        more: () => <Button kind="plain" label={t('search.moreStops')} onPress={onMoreStops} />
    };
    return (
        <LongList
            ref={list}
            data={sections.flatMap(itemsOf)}
            getItemType={item => item.type}
            renderItem={({ item }) => draw[item.type](item)}
            ItemSeparatorComponent={RuleBetweenRows}
            {...rest}
        />
    );
}

const styles = StyleSheet.create({
    heading: { paddingTop: SPACE.m, paddingBottom: SPACE.xs }
});
