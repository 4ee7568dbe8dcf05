import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { formatPhoneNumber, type PhoneNumber } from '@/domain/phoneNumbers';
import { joinAccessibilityLabel } from '@/domain/text';
import { usePhoneActions } from '@/hooks/usePhoneActions';
import { useIsLargeText } from '@/hooks/useTextScale';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** Shows the extension, but dials only the number. */
export function CallRow({
    phoneNumber,
    provider,
}: {
    phoneNumber: PhoneNumber;
    provider: string;
}): ReactNode {
    const { callNumber } = usePhoneActions();
    const isLargeText = useIsLargeText();
    const label = `Call ${formatPhoneNumber(phoneNumber)}`;
    return (
        <Touchable
            label={joinAccessibilityLabel([label, provider])}
            onPress={() => callNumber(phoneNumber.number)}
            className="flex-row items-center gap-2.5 px-4 py-2.5"
        >
            {!isLargeText && <Icon icon={Phone} size={18} color="accent" />}
            <AppText weight="semibold" color="accent" className="flex-1">
                {label}
            </AppText>
        </Touchable>
    );
}
