import { StyleSheet } from 'react-native';

import Label from './Label.js';
import { Row } from './Layout.js';
import { Pills } from './Pill.js';

/** Beside a status this short, such as 予定, the small print wraps rather than push it onto a line of its own. */
const SHORT_STATUS_LENGTH = 4;

/** The last line of a bus's row: any children, small print, and its statuses at the end. */
export default function BusFacts({ detail, statuses, children }) {
    const isShort = statuses.length === 1 && statuses[0].label.length <= SHORT_STATUS_LENGTH;
    return (
        <Row wraps>
            {children}
            <Label size="small" tone="muted" style={isShort && !children && styles.yielding}>
                {detail}
            </Label>
            <Pills statuses={statuses} style={styles.atEnd} />
        </Row>
    );
}

const styles = StyleSheet.create({
    yielding: { flexGrow: 1, flexBasis: '55%' },
    atEnd: { marginLeft: 'auto', justifyContent: 'flex-end' }
});
