import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import type { CheckInFormInput } from '@/domain/checkInForm';
import { stepSleepHours } from '@/domain/sleepHours';
import { formatCount } from '@/domain/text';
import { useAnnounce } from '@/hooks/useAnnounce';
import { useFontScale } from '@/hooks/useTextScale';
import { FieldFrame } from '../forms/FieldFrame';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { TextBox } from '../ui/TextBox';

const LABEL = 'Hours slept';
const INPUT_TEXT_WIDTH = 34;
const INPUT_PADDING_WIDTH = 32;

function StepperButton(props: { label: string; icon: LucideIcon; onPress: () => void }): ReactNode {
    return (
        <View className="rounded-full border border-outline bg-accent-tint">
            <IconButton {...props} />
        </View>
    );
}

export function SleepHoursField({
    control,
}: {
    control: Control<CheckInFormInput, unknown, unknown>;
}): ReactNode {
    const announce = useAnnounce();
    const fontScale = useFontScale();
    const {
        field: { ref, value, onChange, onBlur },
        fieldState: { error },
    } = useController({ control, name: 'sleepHours' });

    function applyStep(direction: 1 | -1): void {
        const sleepHours = stepSleepHours(value, direction);
        onChange(sleepHours.toString());
        announce(formatCount(sleepHours, 'hour'));
    }

    return (
        <FieldFrame errorMessage={error?.message} fieldRef={ref}>
            <View className="flex-row flex-wrap items-center justify-between gap-2">
                <View className="max-w-full">
                    <AppText variant="headline">{LABEL}</AppText>
                    <AppText variant="detail" color="muted">
                        Optional
                    </AppText>
                </View>
                <View className="max-w-full flex-row items-center gap-1.5">
                    <StepperButton label="Half an hour less" icon={Minus} onPress={() => applyStep(-1)} />
                    <View
                        className="shrink"
                        style={{ width: INPUT_TEXT_WIDTH * fontScale + INPUT_PADDING_WIDTH }}
                    >
                        <TextBox
                            label={LABEL}
                            accessibilityHint={error?.message}
                            inputMode="decimal"
                            selectTextOnFocus
                            value={value}
                            onChangeText={onChange}
                            onBlur={onBlur}
                            isInvalid={error !== undefined}
                            className="text-center"
                        />
                    </View>
                    <StepperButton label="Half an hour more" icon={Plus} onPress={() => applyStep(1)} />
                </View>
            </View>
        </FieldFrame>
    );
}
