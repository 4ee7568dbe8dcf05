import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useConfirmation } from '@/hooks/useConfirmation';
import type { SaveNote } from '@/hooks/useNoteAutosave';
import { useTextActions } from '@/hooks/useTextActions';
import { discardUnsavedChanges, hasUnsavedChanges, type NoteEditorStore } from '@/stores/noteEditorStore';

interface NoteLeaveGuardProps {
    store: NoteEditorStore;
    saveEdits: SaveNote;
}

/** Saves before the screen is removed, and asks when that fails. As a component, it re-renders alone. */
export function NoteLeaveGuard({ store, saveEdits }: NoteLeaveGuardProps): null {
    const navigation = useNavigation();
    const { requestChoice } = useConfirmation();
    const { copyText } = useTextActions();
    // Enabled from focus, so that a keystroke does not re-render the navigator.
    const isEnabled = useStore(store, (state) => state.isBodyFocused || hasUnsavedChanges(state));

    async function confirmDiscard(action: NavigationAction): Promise<void> {
        const choice = await requestChoice({
            title: 'This note is not saved',
            message: 'If you leave now, your latest changes are lost. You can copy the text first.',
            choices: [
                { value: 'copy', label: 'Copy the text', variant: 'primary' },
                { value: 'discard', label: 'Discard changes', variant: 'dangerSoft' },
            ],
            cancelLabel: 'Keep editing',
        });
        if (choice === 'copy') {
            await copyText(store.getState().note.body);
        } else if (choice === 'discard') {
            discardUnsavedChanges(store);
            navigation.dispatch(action);
        }
    }

    usePreventRemove(isEnabled, ({ data }) => {
        if (saveEdits()) {
            navigation.dispatch(data.action);
        } else {
            void confirmDiscard(data.action);
        }
    });

    return null;
}
