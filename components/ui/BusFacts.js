import { StyleSheet } from 'react-native';

import Label from './Label.js';
import { Row } from './Layout.js';
import { Pills } from './Pill.js';

/** The last line of a bus's row: small print, and its statuses beside it. */
export default function BusFacts({ detail, statuses }) {
    return (
        <Row wraps apart>
            <Label size="small" tone="muted" style={styles.detail}>
                {detail}
            </Label>
            <Pills statuses={statuses} />
        </Row>
    );
}

const styles = StyleSheet.create({
    detail: { flexGrow: 1, flexBasis: '55%' }
});
