import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import type { Client } from '@/domain/client';
import { useConfirmation, type Choice } from '@/hooks/useConfirmation';
import { useNoteActions, type NoteActions } from '@/hooks/useNoteActions';
import { useNoteAutosave } from '@/hooks/useNoteAutosave';
import type { NoteEditorStore } from '@/stores/noteEditorStore';
import { ScrollScreen } from '../shell/ScrollScreen';
import { AppButton } from '../ui/AppButton';
import { ButtonRow } from '../ui/ButtonRow';
import { DraftNoteFields } from './DraftNoteFields';
import { FinalNote } from './FinalNote';
import { NoteLeaveGuard } from './NoteLeaveGuard';
import { NoteStatus } from './NoteStatus';

// In a narrower window, icons would wrap the footer to two rows and leave little room above the keyboard.
const MIN_WINDOW_WIDTH_FOR_ICONS = 370;

const MENU_CHOICES: Choice<keyof NoteActions>[] = [
    { value: 'copyWithDetails', label: 'Copy with details' },
    { value: 'createDuplicate', label: 'Duplicate' },
    { value: 'confirmDelete', label: 'Delete note', variant: 'dangerSoft' },
];

export function NoteEditor({ store, client }: { store: NoteEditorStore; client: Client }): ReactNode {
    const { requestChoice } = useConfirmation();
    const hasIcons = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_ICONS;
    const finalNote = useStore(store, ({ note }) => (note.state === 'final' ? note : null));
    const saveEdits = useNoteAutosave(store);
    const actions = useNoteActions(store, saveEdits);

    async function openMenu(): Promise<void> {
        const actionName = await requestChoice({ title: 'More actions', choices: MENU_CHOICES });
        if (actionName) {
            actions[actionName]();
        }
    }

    return (
        <ScrollScreen
            headerActions={[{ label: 'More actions', icon: Ellipsis, onPress: () => void openMenu() }]}
            footer={
                <ButtonRow>
                    <AppButton
                        label="Copy"
                        icon={hasIcons ? Copy : undefined}
                        onPress={actions.copyBody}
                        className="grow"
                    />
                    <AppButton
                        label="Share"
                        icon={hasIcons ? Share : undefined}
                        variant="secondary"
                        onPress={actions.shareBody}
                        className="grow"
                    />
                    <AppButton
                        label={finalNote ? 'Duplicate' : 'Mark final'}
                        variant="secondary"
                        onPress={finalNote ? actions.createDuplicate : actions.confirmFinalize}
                        className="grow"
                    />
                </ButtonRow>
            }
        >
            <NoteLeaveGuard store={store} saveEdits={saveEdits} />
            <NoteStatus store={store} displayName={client.displayName} onRetry={() => saveEdits()} />
            {finalNote ? <FinalNote note={finalNote} /> : <DraftNoteFields store={store} client={client} />}
        </ScrollScreen>
    );
}
