import Label from './Label.js';
import { Row } from './Layout.js';

export default function Heading({ title, size = 'title', children }) {
    return (
        <Row apart wraps isRigid>
            <Label size={size} bold role="heading" aria-level={2}>
                {title}
            </Label>
            {children}
        </Row>
    );
}
