import { KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, StyleSheet } from 'react-native';
import { Surface } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../../includes/text/Text.js';
import { RADIUS, SPACE, useColors } from '../../includes/Theme.js';
import { Button, IconButton } from './Buttons.js';
import Deferred from './Deferred.js';
import Label from './Label.js';
import { Row } from './Layout.js';

// Each of these is open for as long as it is rendered. Android's back button closes it.

function Overlay({ title, isSheet, keepsInput, onClose, children }) {
    const colors = useColors();
    const insets = useSafeAreaInsets();
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            animationType="fade"
            supportedOrientations={['portrait', 'landscape']}
            aria-label={title}
            onRequestClose={onClose}
        >
            <KeyboardAvoidingView
                behavior="padding"
                style={[
                    styles.overlay,
                    isSheet && styles.low,
                    keepsInput && Platform.OS === 'android' && styles.high,
                    { backgroundColor: colors.backdrop, paddingTop: insets.top + SPACE.xl }
                ]}
            >
                {!keepsInput && (
                    <Pressable accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
                )}
                {/* The fade starts while a sheet's many rows are being drawn. */}
                <Deferred isUrgent={!isSheet}>
                    <Surface
                        elevation={3}
                        mode="flat"
                        style={
                            isSheet
                                ? [styles.sheet, { paddingBottom: insets.bottom }]
                                : [styles.dialog, { marginBottom: insets.bottom + SPACE.xl }]
                        }
                    >
                        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                            <Row apart>
                                <Label size="title" bold role="heading" aria-level={2}>
                                    {title}
                                </Label>
                                {isSheet && <IconButton icon="close" label={t('common.close')} onPress={onClose} />}
                            </Row>
                            {children}
                        </ScrollView>
                    </Surface>
                </Deferred>
            </KeyboardAvoidingView>
        </Modal>
    );
}

export const Sheet = props => <Overlay isSheet {...props} />;

/** iOS will not present another dialog while a sheet is still closing. */
const SHEET_CLOSING_MS = Platform.OS === 'ios' ? 400 : 0;

/** A press handler that closes a sheet and then does its `action`. */
export const afterClosing = (onClose, action) => () => {
    onClose();
    setTimeout(action, SHEET_CLOSING_MS);
};

/** A question, with its `confirm` button. One that `keepsInput` ignores a stray tap outside it. */
export function Dialog({
    text,
    confirm,
    closeLabel = t(confirm ? 'common.cancel' : 'common.close'),
    children,
    ...rest
}) {
    return (
        <Overlay {...rest}>
            {text && <Label tone="muted">{text}</Label>}
            {children}
            <Row wraps style={styles.actions}>
                <Button kind="plain" label={closeLabel} onPress={rest.onClose} />
                {confirm && <Button kind="main" {...confirm} />}
            </Row>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    overlay: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    low: { justifyContent: 'flex-end' },
    // Android reports the keyboard to the app's window and not to a dialog's own, so an input stays out of its reach.
    high: { justifyContent: 'flex-start' },
    dialog: { width: '88%', maxWidth: 440, flexShrink: 1, borderRadius: RADIUS.card },
    sheet: {
        width: '100%',
        maxWidth: 560,
        flexShrink: 1,
        borderTopLeftRadius: RADIUS.card,
        borderTopRightRadius: RADIUS.card
    },
    content: { padding: 20, gap: SPACE.m },
    actions: { justifyContent: 'flex-end' }
});
