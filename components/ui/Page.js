import { useIsFocused, useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../../includes/text/Text.js';
import { SPACE, TOUCH } from '../../includes/Theme.js';
import { Button, IconButton } from './Buttons.js';
import Deferred from './Deferred.js';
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

function Action({ icon, ...action }) {
    return icon ? <IconButton icon={icon} {...action} /> : <Button kind="plain" {...action} />;
}

/**
 * A screen's frame: its title bar and the offline pill. `actions` are `{icon, label, onPress}`, and one without an
 * icon shows its label.
 */
export default function Page({ title, subtitle, backIcon = 'arrow-left', actions = [], fetchedAt, children }) {
    const navigation = useNavigation();
    const { key } = useRoute();
    const isFirst = useNavigationState(state => state.routes[0].key === key);
    const sideWidth = Math.max(1, actions.length) * TOUCH;
    return (
        <ClearArea>
            <View style={styles.bar}>
                <View style={[styles.back, { maxWidth: sideWidth }]}>
                    {!isFirst && <IconButton icon={backIcon} label={t('common.back')} onPress={navigation.goBack} />}
                </View>
                <View style={styles.title}>
                    <Label
                        size="title"
                        bold
                        centred
                        role="heading"
                        aria-level={1}
                        numberOfLines={2}
                        maxFontSizeMultiplier={1.4}
                    >
                        {title}
                    </Label>
                    {Boolean(subtitle) && (
                        <Label size="tiny" centred tone="muted" numberOfLines={2} maxFontSizeMultiplier={1.4}>
                            {subtitle}
                        </Label>
                    )}
                </View>
                <View style={[styles.actions, { minWidth: sideWidth }]}>
                    {actions.map(action => (
                        <Action key={action.label} {...action} />
                    ))}
                </View>
            </View>
            <OfflinePill fetchedAt={fetchedAt} />
            {/* A pushed screen starts to slide in before its body is drawn, and a tab drawn ahead holds nothing up. */}
            <Deferred isUrgent={isFirst && navigation.isFocused()}>{children}</Deferred>
        </ClearArea>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: SPACE.xs },
    // It grows to balance the actions and centre the title, unless a long title needs the room.
    back: { width: TOUCH, flexGrow: 1000 },
    title: { flexGrow: 1, flexShrink: 1 },
    actions: { flexDirection: 'row', alignItems: 'center' }
});
