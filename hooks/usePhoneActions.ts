import { useDependencies } from './useDependencies';
import { useToast } from './useToast';

interface PhoneActions {
    callNumber: (phoneNumber: string) => Promise<void>;
    textNumber: (phoneNumber: string) => Promise<void>;
}

/** Opens the phone or messages app. Both actions report their own failure and never reject. */
export function usePhoneActions(): PhoneActions {
    const { links } = useDependencies();
    const showToast = useToast();

    function openNumber(scheme: 'tel' | 'sms', phoneNumber: string, errorMessage: string): Promise<void> {
        return links
            .openUrl(`${scheme}:${phoneNumber.replace(/[^\d+]/g, '')}`)
            .catch(() => showToast(errorMessage, { isError: true }));
    }

    return {
        callNumber: (phoneNumber) =>
            openNumber('tel', phoneNumber, `Could not start the call. Dial ${phoneNumber} on any phone.`),
        textNumber: (phoneNumber) =>
            openNumber('sms', phoneNumber, `Could not open messages. Text ${phoneNumber} from any phone.`),
    };
}
