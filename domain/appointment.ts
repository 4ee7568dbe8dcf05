import { z } from 'zod';
import {
    idSchema,
    instantSchema,
    multilineSchema,
    requiredSingleLineSchema,
    singleLineSchema,
    toOptional,
} from './fieldSchemas';

export const REMINDER_LEADS = ['none', '15m', '1h', '1d'] as const;
export type ReminderLead = (typeof REMINDER_LEADS)[number];
export const REMINDER_LEAD_LABELS: Record<ReminderLead, string> = {
    none: 'No reminder',
    '15m': '15 minutes before',
    '1h': '1 hour before',
    '1d': '1 day before',
};

export const appointmentSchema = z.object({
    id: idSchema,
    clientId: idSchema,
    title: requiredSingleLineSchema,
    startsAt: instantSchema,
    location: toOptional(singleLineSchema),
    notes: toOptional(multilineSchema),
    reminderLead: z.enum(REMINDER_LEADS),
    reminderId: toOptional(idSchema),
    calendarEventId: toOptional(idSchema),
    updatedAt: instantSchema,
});
export type Appointment = z.infer<typeof appointmentSchema>;

export interface AppointmentGroups {
    /** Soonest first. */
    upcoming: Appointment[];
    /** Latest first. */
    past: Appointment[];
}

/** appointments must be sorted by startsAt, earliest first. */
export function groupAppointments(appointments: Appointment[], now: string): AppointmentGroups {
    return {
        upcoming: appointments.filter(({ startsAt }) => startsAt >= now),
        past: appointments.filter(({ startsAt }) => startsAt < now).reverse(),
    };
}
