import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

const chosen = error => z.looseObject({}, { error });

/**
 * A search form with a `from` and a `to`, which must both be chosen and differ. `rules` are zod schemas for its
 * other fields. Error messages are keys of the text catalogue.
 */
export function useEndsForm({ isSame, sameMessage = 'route.samePlace', defaults, rules }) {
    const schema = z
        .looseObject({ from: chosen('route.fromMissing'), to: chosen('route.toMissing'), ...rules })
        .refine(({ from, to }) => !isSame(from, to), { path: ['to'], error: sameMessage });
    const form = useForm({ resolver: zodResolver(schema), defaultValues: { from: null, to: null, ...defaults } });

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
        errors: form.formState.errors,
        set,
        check,
        submit: form.handleSubmit
    };
}
