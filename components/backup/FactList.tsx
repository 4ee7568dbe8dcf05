import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '@/hooks/useTextScale';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import type { Tone } from '../ui/tones';

export interface Fact {
    icon: LucideIcon;
    tone: Tone;
    title: string;
    detail: string;
}

/** Laid out like ListRow, but not pressable. A screen reader reads it as one item. */
export function FactRow({ icon, tone, title, detail }: Fact): ReactNode {
    return (
        <View accessible className="flex-row items-start gap-3 px-4 py-3">
            {!useIsLargeText() && <IconTile icon={icon} tone={tone} />}
            <View className="flex-1 gap-0.5">
                <AppText variant="headline">{title}</AppText>
                <AppText variant="detail" color="muted">
                    {detail}
                </AppText>
            </View>
        </View>
    );
}

export function FactList({ facts }: { facts: Fact[] }): ReactNode {
    return (
        <RowGroup>
            {facts.map((fact) => (
                <FactRow key={fact.title} {...fact} />
            ))}
        </RowGroup>
    );
}
