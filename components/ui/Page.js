import { useIsFocused, useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../../includes/text/Text.js';
import { SPACE, TOUCH } from '../../includes/Theme.js';
import { IconButton } from './Buttons.js';
import Label from './Label.js';
import OfflinePill from './OfflinePill.js';

/** The part of the screen that no notch, status bar or keyboard covers. Edge to edge, Android resizes nothing itself. */
function ClearArea({ children }) {
    const { top, left, right } = useSafeAreaInsets();
    return (
        <KeyboardAvoidingView
            behavior="padding"
            enabled={useIsFocused()}
            style={[styles.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
        >
            {children}
        </KeyboardAvoidingView>
    );
}

/** A screen's frame: its title bar, with `actions` of `{icon, label, onPress}`, and the offline pill. */
export default function Page({ title, actions = [], fetchedAt, children }) {
    const navigation = useNavigation();
    const { key } = useRoute();
    const isFirst = useNavigationState(state => state.routes[0].key === key);
    // A pushed screen starts to slide in before its content is drawn, and a tab drawn ahead holds nothing up.
    const hasContent = useDeferredValue(true, isFirst && navigation.isFocused());
    const sideWidth = Math.max(1, actions.length) * TOUCH;
    return (
        <ClearArea>
            <View style={styles.bar}>
                <View style={[styles.back, { maxWidth: sideWidth }]}>
                    {!isFirst && <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />}
                </View>
                <Label
                    size="title"
                    bold
                    centred
                    role="heading"
                    aria-level={1}
                    numberOfLines={2}
                    maxFontSizeMultiplier={1.4}
                    style={styles.title}
                >
                    {title}
                </Label>
                <View style={[styles.actions, { width: sideWidth }]}>
                    {actions.map(action => (
                        <IconButton key={action.icon} {...action} />
                    ))}
                </View>
            </View>
            <OfflinePill fetchedAt={fetchedAt} />
            {hasContent && children}
        </ClearArea>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: SPACE.xs },
    // It grows to balance the actions and centre the title, unless a long title needs the room.
    back: { width: TOUCH, flexGrow: 1000 },
    title: { flexGrow: 1 },
    actions: { flexDirection: 'row' }
});
