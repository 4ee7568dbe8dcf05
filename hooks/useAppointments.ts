import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import {
    getAppointment,
    getAppointmentDetail,
    listAppointments,
    type AppointmentDetail,
} from '@/database/appointments';
import type { Appointment } from '@/domain/appointment';
import { rewriteUpcomingEvents } from '@/services/appointmentDeviceItems';
import { deleteAppointment } from '@/services/deleteAppointment';
import {
    scheduleAppointment,
    type AppointmentInput,
    type ScheduleResult,
} from '@/services/scheduleAppointment';
import { useClientEditorQuery, useClientScreenQuery, type WithClient } from './useClientQuery';
import { useDependencies } from './useDependencies';
import { useEventRemovingMutation } from './useEventRemovingMutation';
import { useRemainingEventsNotice } from './useRemainingEventsNotice';
import { useScreenQuery } from './useScreenQuery';

export function useAppointments(
    clientId: string,
): UseQueryResult<WithClient<{ appointments: Appointment[] }> | null> {
    return useClientScreenQuery(clientId, ['appointments'], (database) => ({
        appointments: listAppointments(database, clientId),
    }));
}

export function useAppointmentDetail(appointmentId: string): UseQueryResult<AppointmentDetail | null> {
    return useScreenQuery(['appointmentDetail', appointmentId], (database) =>
        getAppointmentDetail(database, appointmentId),
    );
}

/** Reads the appointment that a form starts from. Without appointmentId, it reads the client alone. */
export function useSourceAppointment(
    clientId: string,
    appointmentId: string | undefined,
): UseQueryResult<WithClient<{ appointment?: Appointment }> | null> {
    return useClientEditorQuery(clientId, ['appointment', appointmentId], (database) => {
        if (appointmentId === undefined) {
            return {};
        }
        const appointment = getAppointment(database, appointmentId);
        return appointment && { appointment };
    });
}

export function useScheduleAppointment(): UseMutationResult<ScheduleResult, Error, AppointmentInput> {
    const dependencies = useDependencies();
    const showRemainingEvents = useRemainingEventsNotice();
    return useMutation({
        mutationFn: (input) => scheduleAppointment(dependencies, input),
        onSuccess: ({ unremovedAppointments }) => void showRemainingEvents(unremovedAppointments),
    });
}

export function useDeleteAppointment(): UseMutationResult<Appointment[], Error, string> {
    return useEventRemovingMutation(deleteAppointment);
}

export function useRewriteUpcomingEvents(): UseMutationResult<Appointment[], Error, void> {
    return useEventRemovingMutation(rewriteUpcomingEvents);
}
