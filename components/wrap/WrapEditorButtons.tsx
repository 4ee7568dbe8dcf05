import type { ReactNode } from 'react';
import type { WrapEntryEditor } from '@/hooks/useWrapEntryEditor';
import { AppButton } from '../ui/AppButton';
import { ButtonRow } from '../ui/ButtonRow';

export function WrapEditorButtons({ editor }: { editor: WrapEntryEditor }): ReactNode {
    return (
        <ButtonRow>
            <AppButton
                label={editor.isNewEntryEmpty ? 'Done' : 'Cancel'}
                variant="secondary"
                className="min-w-28"
                onPress={() => void editor.close()}
            />
            <AppButton
                label={editor.isAdding ? 'Add entry' : 'Save entry'}
                isBusy={editor.form.formState.isSubmitting}
                className="grow"
                onPress={() => void editor.save()}
            />
        </ButtonRow>
    );
}
