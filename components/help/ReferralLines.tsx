import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePhoneActions } from '@/hooks/usePhoneActions';
import { AppButton } from '../ui/AppButton';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/Card';

const REFERRAL_LINES = [
    {
        phoneNumber: '211',
        title: '211 Local services',
        detail: 'Housing, food, bills and other help nearby, in most of the United States.',
    },
    {
        phoneNumber: '1-800-662-4357',
        title: 'SAMHSA National Helpline',
        detail: 'Free referrals for substance use and mental health care in the United States, day or night.',
    },
];

export function ReferralLines(): ReactNode {
    const { callNumber } = usePhoneActions();
    return (
        <RowGroup>
            {REFERRAL_LINES.map(({ phoneNumber, title, detail }) => (
                <View key={phoneNumber} className="gap-0.5 p-4">
                    <AppText variant="headline">{title}</AppText>
                    <AppText variant="detail" color="muted" className="pb-2.5">
                        {detail}
                    </AppText>
                    <AppButton
                        label={`Call ${phoneNumber}`}
                        icon={Phone}
                        variant="secondary"
                        onPress={() => void callNumber(phoneNumber)}
                    />
                </View>
            ))}
        </RowGroup>
    );
}
