import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

function useOpenPicker() {
    const navigation = useNavigation();
    const { name } = useRoute();
    return (screen, field, pickerParams) => navigation.push(screen, { ...pickerParams, field, returnTo: name });
}

/** For a form: `open(screen, field, params)` shows a picker screen, whose choice comes back to `onPick(field, value)`. */
export function usePicker(onPick) {
    const picked = useRoute().params?.picked;
    const deliver = useEffectEvent(onPick);
    useEffect(() => {
        if (picked) {
            deliver(picked.field, picked.value);
        }
    }, [picked]);
    return useOpenPicker();
}

/**
 * For a screen with a single picked value: `{value, open(screen, params), clear()}`. The value is read from the
 * screen's params, so the screen is not first drawn once more with the old one.
 */
export function usePickedValue(field, initial) {
    const navigation = useNavigation();
    const picked = useRoute().params?.picked;
    const openPicker = useOpenPicker();
    return {
        value: picked?.field === field ? picked.value : initial,
        open: (screen, pickerParams) => openPicker(screen, field, pickerParams),
        clear: () => navigation.setParams({ picked: { field } })
    };
}

/** For a picker screen: hands a choice back to the form that opened it. */
export function usePickerAnswer() {
    const navigation = useNavigation();
    const { field, returnTo } = useRoute().params ?? {};
    return value => navigation.popTo(returnTo, { picked: { field, value } }, { merge: true });
}
