import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Appointment } from '@/domain/appointment';
import type { Dependencies } from '@/types/dependencies';
import { useDependencies } from './useDependencies';
import { useRemainingEventsNotice } from './useRemainingEventsNotice';

/** A mutation whose service returns the appointments whose calendar event it could not remove. It names them. */
export function useEventRemovingMutation<Variables = void>(
    service: (dependencies: Dependencies, variables: Variables) => Promise<Appointment[]>,
): UseMutationResult<Appointment[], Error, Variables> {
    const dependencies = useDependencies();
    const showRemainingEvents = useRemainingEventsNotice();
    return useMutation({
        mutationFn: (variables: Variables) => service(dependencies, variables),
        onSuccess: (unremovedAppointments) => void showRemainingEvents(unremovedAppointments),
    });
}
