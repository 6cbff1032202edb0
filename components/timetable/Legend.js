import { StyleSheet } from 'react-native';

import { dotted } from '../../includes/text/Format.js';
import { lineName } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import { SPACE } from '../../includes/Theme.js';
import Label from '../ui/Label.js';
import { Column, Row } from '../ui/Layout.js';
import LineBadge from '../ui/LineBadge.js';

/** What a grid's marks stand for, and its `tags` if it holds several lines. */
export default function Legend({ legend, tags }) {
    const notes = legend.map(({ mark, text }) =>
        t('timetable.legend', { mark: mark || t('timetable.unmarked'), text })
    );
    return (
        <Column gap="xs" style={styles.legend}>
            {notes.map(note => (
                <Label key={note} size="small" tone="muted">
                    {note}
                </Label>
            ))}
            {tags.map(({ line, text }) => (
                <Row key={line.id}>
                    <LineBadge line={line} text={text} />
                    <Label size="small" tone="muted">
                        {dotted(text === line.shortName ? line.longName : lineName(line), line.operatorName)}
                    </Label>
                </Row>
            ))}
        </Column>
    );
}

const styles = StyleSheet.create({
    legend: { padding: SPACE.s }
});
