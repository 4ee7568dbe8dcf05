import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { NOTE_FORMAT_LABELS, type Note } from '@/domain/note';
import { listNoteDetails } from '@/domain/noteDetails';
import { useDateFormatContext } from '@/hooks/useTime';
import { Banner } from '../feedback/Banner';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

export function FinalNote({ note }: { note: Note }): ReactNode {
    const { is24Hour } = useDateFormatContext();
    const details = [
        ...listNoteDetails(note, is24Hour),
        { label: 'Format', value: NOTE_FORMAT_LABELS[note.format] },
    ];
    return (
        <>
            <Card className="gap-2 p-4">
                {details.map(({ label, value }) => (
                    <View key={label} accessible className="flex-row flex-wrap justify-between gap-x-4">
                        <AppText color="muted" className="max-w-full">
                            {label}
                        </AppText>
                        <AppText weight="medium" className="max-w-full">
                            {value}
                        </AppText>
                    </View>
                ))}
            </Card>
            <Card className="p-4">
                <AppText selectable>{note.body}</AppText>
            </Card>
            <Banner tone="muted" icon={Lock} message="This note is final. Duplicate it to make changes." />
        </>
    );
}
