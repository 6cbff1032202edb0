import Label from './Label.js';
import { Row } from './Layout.js';
import { Pills } from './Pill.js';

/** The last line of a bus's row: small print, and its statuses beside it. */
export default function BusFacts({ detail, statuses }) {
    return (
        <Row wraps apart>
            <Label size="small" tone="muted">
                {detail}
            </Label>
            <Pills statuses={statuses} />
        </Row>
    );
}
