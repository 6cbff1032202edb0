import { StyleSheet } from 'react-native';

import { dotted } from '../../includes/text/Format.js';
import { lineName } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import { SPACE } from '../../includes/Theme.js';
import Label from '../ui/Label.js';
import { Column, Row } from '../ui/Layout.js';
import LineBadge from '../ui/LineBadge.js';

const Marks = ({ kinds }) =>
    kinds.map(({ mark, text }) => (
        <Label key={mark} size="small" tone="muted">
            {t('timetable.legend', { mark: mark || t('timetable.unmarked'), text })}
        </Label>
    ));

/** What a grid's marks stand for, line by line if it has the `tags` of several. */
export default function Legend({ legend, tags }) {
    return (
        <Column gap="xs" style={styles.legend}>
            {tags.length === 0 && <Marks kinds={legend} />}
            {tags.map(({ line, text }) => (
                <Column key={line.id} gap="xs" style={styles.line}>
                    <Row>
                        <LineBadge line={line} text={text} />
                        <Label size="small">
                            {dotted(text === line.shortName ? line.longName : lineName(line), line.operatorName)}
                        </Label>
                    </Row>
                    <Marks kinds={legend.filter(({ tag }) => tag.line === line)} />
                </Column>
            ))}
        </Column>
    );
}

const styles = StyleSheet.create({
    legend: { padding: SPACE.s },
    line: { paddingTop: SPACE.s }
});
