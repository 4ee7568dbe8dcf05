import type { Appointment } from '@/domain/appointment';
import { formatEventList } from '@/domain/appointmentText';
import { formatCount } from '@/domain/text';
import { useConfirmation } from './useConfirmation';
import { useDependencies } from './useDependencies';

/** Names the calendar events that could not be removed, in a dialog. Does nothing for an empty list. */
export function useRemainingEventsNotice(): (appointments: Appointment[]) => Promise<void> {
    const { clock } = useDependencies();
    const { requestChoice } = useConfirmation();

    return async (appointments) => {
        if (appointments.length === 0) {
            return;
        }
        const pronoun = appointments.length === 1 ? 'it' : 'them';
        const eventList = formatEventList(appointments, clock.uses24HourFormat());
        await requestChoice({
            title: `${formatCount(appointments.length, 'event is', 'events are')} still in your calendar`,
            message: `Evenstep could not remove ${pronoun}. Please delete ${pronoun} in your calendar app:\n\n${eventList}`,
            choices: [],
            cancelLabel: 'OK',
        });
    };
}
