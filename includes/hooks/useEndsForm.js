import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { t } from '../text/Text.js';

const chosen = error => z.looseObject({}, { error });

/**
 * A search form with a `from` and a `to`, which must both be chosen and differ. `rules` are zod schemas for its
 * other fields. Error messages are keys of the text catalogue.
 */
export function useEndsForm({ isSame, sameMessage = 'route.samePlace', defaults, rules }) {
    const schemaNow = () =>
        z
            .looseObject({ from: chosen('route.fromMissing'), to: chosen('route.toMissing'), ...rules })
            .refine(({ from, to }) => !isSame(from, to), { path: ['to'], error: sameMessage });
    const form = useForm({
        // A schema is slow to build, so that waits until there is something to check.
        resolver: (...input) => zodResolver(schemaNow())(...input),
        defaultValues: { from: null, to: null, ...defaults }
    });

    function check() {
        // Nobody should be told that the destination is missing just for having picked the origin.
        if (form.getValues('from') && form.getValues('to')) {
            form.trigger();
        } else {
            form.clearErrors();
        }
    }

    function set(field, value) {
        form.setValue(field, value);
        check();
    }

    return {
        values: useWatch({ control: form.control }),
        control: form.control,
        set,
        check,
        submit: form.handleSubmit
    };
}

/** What is wrong with a field of such a form, in words. Only the component that asks is redrawn by a check. */
export function useFieldError({ control }, name) {
    const error = useFormState({ control }).errors[name];
    return error && t(error.message);
}
