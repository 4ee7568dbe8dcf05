import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { NoteFormat } from '@/domain/note';
import { NOTE_SECTIONS } from '@/domain/noteBody';
import { AppText } from '../ui/AppText';

export function NotePrompts({ format }: { format: NoteFormat }): ReactNode {
    const sections = NOTE_SECTIONS[format];
    return sections.length === 0 ? null : (
        <View className="gap-1.5 rounded-card border border-outline bg-surface-secondary px-4 py-3">
            {sections.map(({ heading, prompt }) => (
                <AppText key={heading} variant="detail" color="muted">
                    <AppText variant="detail" weight="semibold">
                        {heading}
                    </AppText>{' '}
                    {prompt}
                </AppText>
            ))}
        </View>
    );
}
