import type { EditedClient } from '@/database/editedClient';
import { formatRecordCounts } from '@/domain/clientSummary';
import { formatCount } from '@/domain/text';
import { useConfirmation, type Choice } from './useConfirmation';

const DELETE_CHOICE: Choice<'delete'> = { value: 'delete', label: 'Delete client', variant: 'danger' };
const CLOSE_CHOICE: Choice<'close'> = { value: 'close', label: 'Close client instead' };

/** Each request resolves null when the user cancels. */
interface ClientConfirmations {
    requestDeleteChoice: () => Promise<'delete' | 'close' | null>;
    /** Asks what closing the client does to their upcoming appointments. */
    requestAppointmentsChoice: () => Promise<'delete' | 'keep' | null>;
}

export function useClientConfirmations({
    client,
    recordCounts,
    upcomingAppointmentCount,
}: EditedClient): ClientConfirmations {
    const { requestChoice } = useConfirmation();
    const countsText = formatRecordCounts(recordCounts);
    const canClose = client.status !== 'closed';
    const appointmentNoun = upcomingAppointmentCount === 1 ? 'appointment' : 'appointments';

    return {
        requestDeleteChoice: () =>
            requestChoice({
                title: `Delete ${client.displayName}?`,
                message: [
                    countsText && `This also deletes ${countsText}.`,
                    'It cannot be undone.',
                    canClose && 'Closing the client keeps their records.',
                ]
                    .filter(Boolean)
                    .join(' '),
                choices: canClose ? [CLOSE_CHOICE, DELETE_CHOICE] : [DELETE_CHOICE],
            }),
        requestAppointmentsChoice: () =>
            requestChoice({
                title: `Delete ${formatCount(upcomingAppointmentCount, 'upcoming appointment')}?`,
                message: `${client.displayName} will be closed either way. Deleting also removes any reminders and calendar events. Past appointments stay.`,
                choices: [
                    { value: 'keep', label: `Keep ${appointmentNoun}` },
                    { value: 'delete', label: `Delete ${appointmentNoun}`, variant: 'danger' },
                ],
            }),
    };
}
