import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Phone from 'lucide-react-native/icons/phone';
import Users from 'lucide-react-native/icons/users';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { formatDay } from '@/domain/dateFormat';
import { CONTACT_TYPE_LABELS, CONTACT_TYPES, type ContactType } from '@/domain/note';
import { formatDuration } from '@/domain/noteDetails';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useDependencies } from '@/hooks/useDependencies';
import { useToday } from '@/hooks/useTime';
import { updateNote, type NoteEditorStore } from '@/stores/noteEditorStore';
import { usePickerState } from '../forms/usePickerState';
import { AppText } from '../ui/AppText';
import { ButtonRow } from '../ui/ButtonRow';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { DurationDialog } from './DurationDialog';

const CONTACT_TYPE_ICONS: Record<ContactType, LucideIcon> = { inPerson: Users, phone: Phone, video: Video };

interface ChipProps {
    label: string;
    valueText: string;
    icon: LucideIcon;
    onPress: () => void;
}

function Chip({ label, valueText, icon, onPress }: ChipProps): ReactNode {
    return (
        <Touchable
            label={`${valueText}, ${label}`}
            onPress={onPress}
            className="grow flex-row items-center justify-center gap-1.5 rounded-[26px] border border-field-border bg-surface px-3 py-2"
        >
            <Icon icon={icon} size={17} color="foreground" />
            <AppText variant="detail" weight="semibold" className="shrink">
                {valueText}
            </AppText>
        </Touchable>
    );
}

/** The session's date, duration and contact type. */
export function SessionChips({ store }: { store: NoteEditorStore }): ReactNode {
    const { DateTimePicker } = useDependencies();
    const { requestChoice } = useConfirmation();
    const today = useToday();
    const sessionDate = useStore(store, (state) => state.note.sessionDate);
    const durationMin = useStore(store, (state) => state.note.durationMin);
    const contactType = useStore(store, (state) => state.note.contactType);
    const datePicker = usePickerState();
    const durationPicker = usePickerState();

    async function chooseContactType(): Promise<void> {
        const choice = await requestChoice({
            title: 'How did you meet?',
            choices: CONTACT_TYPES.map((value) => ({ value, label: CONTACT_TYPE_LABELS[value] })),
        });
        if (choice) {
            updateNote(store, { contactType: choice });
        }
    }

    return (
        <>
            <ButtonRow>
                <Chip
                    label="Session date"
                    valueText={formatDay(sessionDate, today)}
                    icon={CalendarDays}
                    onPress={datePicker.openPicker}
                />
                <Chip
                    label="Duration"
                    valueText={formatDuration(durationMin)}
                    icon={Clock}
                    onPress={durationPicker.openPicker}
                />
                <Chip
                    label="Contact type"
                    valueText={CONTACT_TYPE_LABELS[contactType]}
                    icon={CONTACT_TYPE_ICONS[contactType]}
                    onPress={chooseContactType}
                />
            </ButtonRow>
            {datePicker.isOpen && (
                <DateTimePicker
                    mode="date"
                    label="Session date"
                    initialValue={sessionDate}
                    onConfirm={(value) => {
                        datePicker.closePicker();
                        updateNote(store, { sessionDate: value });
                    }}
                    onDismiss={datePicker.closePicker}
                />
            )}
            {durationPicker.isOpen && (
                <DurationDialog
                    durationMin={durationMin}
                    onConfirm={(value) => {
                        durationPicker.closePicker();
                        updateNote(store, { durationMin: value });
                    }}
                    onDismiss={durationPicker.closePicker}
                />
            )}
        </>
    );
}
