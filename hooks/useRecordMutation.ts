import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { commitRecordChange, type WriteContext } from '@/services/commitRecordChange';
import { useDependencies } from './useDependencies';

/** A mutation that runs write in one transaction. The query client reports failure and refreshes queries. */
export function useRecordMutation<Variables = void, Result = void>(
    write: (context: WriteContext, variables: Variables) => Result,
): UseMutationResult<Result, Error, Variables> {
    const dependencies = useDependencies();
    return useMutation({
        mutationFn: (variables: Variables) =>
            Promise.resolve(commitRecordChange(dependencies, (context) => write(context, variables))),
    });
}
