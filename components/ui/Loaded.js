import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBusy } from '../../includes/hooks/useBusy.js';
import { CATALOGUE, t } from '../../includes/text/Text.js';
import { RADIUS, SPACE, TOUCH, useColors } from '../../includes/Theme.js';
import Banner from './Banner.js';
import { Button } from './Buttons.js';
import Card from './Card.js';
import Label from './Label.js';
import { Column, Row } from './Layout.js';

export function SkeletonLine({ width }) {
    return <View style={[styles.line, { width, backgroundColor: useColors().variant }]} />;
}

/** An answer that comes sooner than this would only make the skeleton flash. */
const SKELETON_AFTER_MS = 250;

export function Skeleton() {
    const [isDue, setDue] = useState(false);
    useEffect(() => {
        const timer = setTimeout(setDue, SKELETON_AFTER_MS, true);
        return () => clearTimeout(timer);
    }, []);
    return (
        <Column gap="m" accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
            {isDue &&
                [0, 1, 2].map(card => (
                    <Card key={card}>
                        {['45%', '85%', '60%'].map(width => (
                            <SkeletonLine key={width} width={width} />
                        ))}
                    </Card>
                ))}
        </Column>
    );
}

/**
 * A result's error, with a retry button. It `isBrief` on a card that still shows its buses. When a saved answer is
 * shown offline, the page's offline pill says enough.
 */
export function ResultError({ error, retry, answer, isBrief = false }) {
    const [isBusy, onPress] = useBusy(retry);
    if (!error || (answer && error.code === 'offline')) {
        return null;
    }
    const action = { label: t('common.retry'), isBusy, onPress };
    if (isBrief) {
        return (
            <Row apart wraps style={styles.brief}>
                <Label size="small" tone="alarm" role="alert">
                    {t('busCard.refreshFailed')}
                </Label>
                <Button kind="plain" {...action} />
            </Row>
        );
    }
    const isWait = error.code === 'not_ready';
    return (
        <Banner
            tone={isWait ? 'plain' : 'alarm'}
            icon={isWait ? 'timer-sand' : 'alert-circle-outline'}
            text={t(`error.${Object.hasOwn(CATALOGUE.error, error.code) ? error.code : 'other'}`)}
            action={action}
        />
    );
}

/** A result's answer drawn by `children(answer)`, or a skeleton before it. A failed refresh leaves the answer showing. */
export default function Loaded({ result, children }) {
    return (
        <>
            <ResultError {...result} />
            {result.answer ? children(result.answer) : !result.error && <Skeleton />}
        </>
    );
}

const styles = StyleSheet.create({
    skeleton: { minHeight: TOUCH },
    brief: { paddingLeft: SPACE.s },
    line: { height: 18, marginVertical: 2, borderRadius: RADIUS.badge }
});
