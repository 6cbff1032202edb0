import { StyleSheet } from 'react-native';

import Label from './Label.js';
import { Row } from './Layout.js';
import { Pills } from './Pill.js';

/** The last line of a bus's row: any children, small print, and its statuses at the end. */
export default function BusFacts({ detail, statuses, children }) {
    return (
        <Row wraps>
            {children}
            <Label size="small" tone="muted">
                {detail}
            </Label>
            <Pills statuses={statuses} style={styles.atEnd} />
        </Row>
    );
}

const styles = StyleSheet.create({
    atEnd: { marginLeft: 'auto', justifyContent: 'flex-end' }
});
