import { useRef, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import { appendSentenceStarter } from '@/domain/wrapPrompts';
import { useIsLargeText } from '@/hooks/useTextScale';
import type { WrapEntryEditor } from '@/hooks/useWrapEntryEditor';
import { TextField } from '../forms/TextField';
import { SentenceStarters } from './SentenceStarters';
import { WrapEditorButtons } from './WrapEditorButtons';

interface WrapEntryFormProps {
    editor: WrapEntryEditor;
    label: string;
    starters?: string[];
    onLayout?: () => void;
}

/** The editor's buttons are in the screen's footer, except at large text, where they follow the field. */
export function WrapEntryForm({ editor, label, starters = [], onLayout }: WrapEntryFormProps): ReactNode {
    const inputRef = useRef<TextInput>(null);
    const isLargeText = useIsLargeText();
    const { form } = editor;

    function insertStarter(starter: string): void {
        const text = appendSentenceStarter(form.getValues('text'), starter, starters);
        form.setValue('text', text, { shouldDirty: true, shouldValidate: true });
        inputRef.current?.focus();
    }

    return (
        <View className="gap-2.5 px-4 pt-3 pb-4" onLayout={onLayout}>
            {starters.length > 0 && <SentenceStarters starters={starters} onSelect={insertStarter} />}
            <TextField
                ref={inputRef}
                control={form.control}
                name="text"
                label={label}
                autoFocus
                multiline
                returnKeyType={editor.isAdding ? 'next' : 'done'}
                submitBehavior="submit"
                onSubmitEditing={() => void (editor.isNewEntryEmpty ? editor.close() : editor.save())}
            />
            {isLargeText && <WrapEditorButtons editor={editor} />}
        </View>
    );
}
