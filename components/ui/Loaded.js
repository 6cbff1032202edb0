import { StyleSheet, View } from 'react-native';

import { useBusy } from '../../includes/hooks/useBusy.js';
import { CATALOGUE, t } from '../../includes/text/Text.js';
import { RADIUS, useColors } from '../../includes/Theme.js';
import Banner from './Banner.js';
import Card from './Card.js';
import { Column } from './Layout.js';

export function SkeletonLine({ width }) {
    return <View style={[styles.line, { width, backgroundColor: useColors().variant }]} />;
}

export function Skeleton() {
    return (
        <Column gap="m" accessible role="progressbar" aria-label={t('common.loading')}>
            {[0, 1, 2].map(card => (
                <Card key={card}>
                    {['45%', '85%', '60%'].map(width => (
                        <SkeletonLine key={width} width={width} />
                    ))}
                </Card>
            ))}
        </Column>
    );
}

/** A result's error, with a retry button. When a saved answer is shown offline, the page's offline pill says enough. */
export function ResultError({ error, retry, answer }) {
    const [isBusy, onPress] = useBusy(retry);
    if (!error || (answer && error.code === 'offline')) {
        return null;
    }
    const isWait = error.code === 'not_ready';
    return (
        <Banner
            tone={isWait ? 'plain' : 'alarm'}
            icon={isWait ? 'timer-sand' : 'alert-circle-outline'}
            text={t(`error.${Object.hasOwn(CATALOGUE.error, error.code) ? error.code : 'other'}`)}
            action={{ label: t('common.retry'), isBusy, onPress }}
        />
    );
}

/** A result's answer drawn by `children(answer)`, or a skeleton before it. A failed refresh leaves the answer showing. */
export default function Loaded({ call, result = call, children }) {
    return (
        <>
            <ResultError {...result} />
            {result.answer ? children(result.answer) : !result.error && <Skeleton />}
        </>
    );
}

const styles = StyleSheet.create({
    line: { height: 18, marginVertical: 2, borderRadius: RADIUS.badge }
});
