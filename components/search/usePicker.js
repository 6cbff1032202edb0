import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** For a form: `open(screen, field, params)` shows a picker screen, whose choice comes back to `onPick(field, value)`. */
export function usePicker(onPick) {
    const navigation = useNavigation();
    const { name, params } = useRoute();
    const picked = params?.picked;
    const deliver = useEffectEvent(onPick);
    useEffect(() => {
        if (picked) {
            deliver(picked.field, picked.value);
        }
    }, [picked]);
    return (screen, field, pickerParams) => navigation.push(screen, { ...pickerParams, field, returnTo: name });
}

/** For a picker screen: hands a choice back to the form that opened it. */
export function usePickerAnswer() {
    const navigation = useNavigation();
    const { field, returnTo } = useRoute().params ?? {};
    return value => navigation.popTo(returnTo, { picked: { field, value } }, { merge: true });
}
