import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePhoneActions } from '@/hooks/usePhoneActions';
import { useIsLargeText } from '@/hooks/useTextScale';
import { AppButton } from '../ui/AppButton';
import { AppText } from '../ui/AppText';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';

function LineDescription({ title, detail }: { title: string; detail: string }): ReactNode {
    return (
        <View className="gap-0.5">
            <AppText variant="headline">{title}</AppText>
            <AppText variant="detail" color="muted">
                {detail}
            </AppText>
        </View>
    );
}

const LIFELINE_DESCRIPTION = (
    <LineDescription title="988 Suicide & Crisis Lifeline" detail="Someone to talk to, day or night." />
);
const EMERGENCY_DESCRIPTION = (
    <LineDescription title="911 Emergency" detail="For an overdose, or when a life is in danger now." />
);

/**
 * Uses no navigation and no records, so that it also works on the lock screen and after a failed read.
 * At large text the descriptions follow the buttons, which they would otherwise push off the screen.
 */
export function CrisisLines(): ReactNode {
    const { callNumber, textNumber } = usePhoneActions();
    const isLargeText = useIsLargeText();
    return (
        <Card className="gap-3 p-4">
            <AppText isHeading variant="detail" weight="semibold" color="muted">
                United States lines
            </AppText>
            {!isLargeText && LIFELINE_DESCRIPTION}
            <ButtonRow>
                <AppButton
                    label="Call 988"
                    icon={Phone}
                    className="grow"
                    onPress={() => void callNumber('988')}
                />
                <AppButton
                    label="Text 988"
                    icon={MessageSquareText}
                    variant="secondary"
                    className="grow"
                    onPress={() => void textNumber('988')}
                />
            </ButtonRow>
            <View className="my-1 h-px bg-separator" />
            {!isLargeText && EMERGENCY_DESCRIPTION}
            <AppButton
                label="Call 911"
                icon={Siren}
                variant="dangerSoft"
                onPress={() => void callNumber('911')}
            />
            {isLargeText && LIFELINE_DESCRIPTION}
            {isLargeText && EMERGENCY_DESCRIPTION}
        </Card>
    );
}
