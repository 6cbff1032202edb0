import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';

import { TOUCH } from '../../includes/Theme.js';
import Icon from '../ui/Icon.js';
import Label from '../ui/Label.js';
import { Row } from '../ui/Layout.js';

/** A setting that is on or off. Its words can be tapped as well as its switch. */
export default function SwitchRow({ icon, label, isOn, onChange }) {
    return (
        <Row isRigid style={styles.row}>
            <Icon name={icon} tone="primary" />
            <Label bold aria-hidden onPress={() => onChange(!isOn)} style={styles.label}>
                {label}
            </Label>
            <Switch aria-label={label} value={isOn} onValueChange={onChange} />
        </Row>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: TOUCH },
    label: { flex: 1, paddingVertical: 13 }
});
