import type { LucideIcon } from 'lucide-react-native';
import Moon from 'lucide-react-native/icons/moon';
import Smile from 'lucide-react-native/icons/smile';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import type { CheckInFormInput } from '@/domain/checkInForm';
import { formatScoreLabel, METRIC_LABELS, SCORES, type Metric } from '@/domain/scores';
import { useIsLargeText } from '@/hooks/useTextScale';
import { FieldFrame } from '../forms/FieldFrame';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ScoreButton } from './ScoreButton';

const METRIC_ICONS: Record<Metric, LucideIcon> = {
    mood: Smile,
    energy: Zap,
    sleepQuality: Moon,
    stress: Waves,
};

interface ScoreFieldProps {
    control: Control<CheckInFormInput, unknown, unknown>;
    metric: Metric;
}

export function ScoreField({ control, metric }: ScoreFieldProps): ReactNode {
    const isLargeText = useIsLargeText();
    const {
        field: { ref, value, onChange },
        fieldState: { error },
    } = useController({ control, name: metric });
    return (
        <FieldFrame errorMessage={error?.message} fieldRef={ref}>
            <View className="flex-row flex-wrap items-center gap-x-2 pb-0.5">
                {!isLargeText && <Icon icon={METRIC_ICONS[metric]} />}
                <AppText variant="headline" className="max-w-full grow">
                    {METRIC_LABELS[metric]}
                </AppText>
                {value !== null && !isLargeText && (
                    <AppText aria-hidden weight="semibold" color="accent">
                        {formatScoreLabel(metric, value)}
                    </AppText>
                )}
            </View>
            <View
                role="radiogroup"
                aria-label={METRIC_LABELS[metric]}
                className={isLargeText ? 'gap-2' : 'flex-row flex-wrap gap-1.5'}
            >
                {SCORES.map((score) => (
                    <ScoreButton
                        key={score}
                        metric={metric}
                        score={score}
                        isSelected={score === value}
                        onPress={() => onChange(score)}
                    />
                ))}
            </View>
        </FieldFrame>
    );
}
