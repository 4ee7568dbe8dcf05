import { zodResolver } from '@hookform/resolvers/zod';
import {
    useForm,
    type DefaultValues,
    type FieldErrors,
    type FieldValues,
    type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { useAnnounce } from './useAnnounce';
import { useExclusiveAction } from './useExclusiveAction';

export interface ValidatedForm<Input extends FieldValues, Output> extends UseFormReturn<
    Input,
    unknown,
    Output
> {
    /**
     * Validates, then awaits onValid, or announces the errors. A call made during another is ignored.
     * Await mutateAsync in onValid: if it rejects, the query client shows the error and the form keeps its values.
     */
    submit: (onValid: (values: Output) => Promise<void> | void) => Promise<void>;
}

function listErrorMessages(errors: FieldErrors): string[] {
    return Object.values(errors).flatMap((error) =>
        typeof error?.message === 'string' ? [error.message] : [],
    );
}

/** defaultValues are read once, at mount. */
export function useValidatedForm<Input extends FieldValues, Output>(
    schema: z.ZodType<Output, Input>,
    defaultValues: DefaultValues<NoInfer<Input>>,
): ValidatedForm<Input, Output> {
    const announce = useAnnounce();
    const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
    const runExclusively = useExclusiveAction();

    function submit(onValid: (values: Output) => Promise<void> | void): Promise<void> {
        const validateAndSubmit = form.handleSubmit(onValid, (errors) =>
            announce(listErrorMessages(errors).join('. ')),
        );
        return runExclusively(validateAndSubmit).catch(() => {
            // The query client has reported the failed mutation.
        });
    }

    return { ...form, submit };
}
