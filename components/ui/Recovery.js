import { Component } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../includes/text/Text.js';
import { SPACE } from '../../includes/Theme.js';
import { Button } from './Buttons.js';
import NothingHere from './NothingHere.js';

/** Catches a render error and offers a fresh start. React has no hook for this. */
export default class Recovery extends Component {
    state = { hasFailed: false };

    static getDerivedStateFromError() {
        return { hasFailed: true };
    }

    render() {
        if (!this.state.hasFailed) {
            return this.props.children;
        }
        return (
            <View style={styles.centre}>
                <NothingHere icon="alert-circle-outline" title={t('common.crashTitle')} text={t('common.crashText')}>
                    <Button
                        kind="main"
                        label={t('common.restart')}
                        onPress={() => this.setState({ hasFailed: false })}
                    />
                </NothingHere>
            </View>
        );
    }
}

const styles = StyleSheet.create({
    centre: { flex: 1, justifyContent: 'center', padding: SPACE.xl }
});
