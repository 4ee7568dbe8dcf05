import type { ReactNode } from 'react';
import { TextInput } from 'react-native';
import { useStore } from 'zustand';
import { MAX_MULTILINE_LENGTH } from '@/constants/limits';
import { formatNumber, sanitizeInputText } from '@/domain/text';
import { useTheme } from '@/hooks/useTheme';
import type { NoteEditorStore } from '@/stores/noteEditorStore';
import { AppText } from '../ui/AppText';
import { PRIVATE_INPUT_PROPS } from '../ui/TextBox';

interface NoteBodyInputProps {
    store: NoteEditorStore;
    onChangeText: (body: string) => void;
}

/** The body and its counter. It has no maxLength, which would cut a paste without saying so. */
export function NoteBodyInput({ store, onChangeText }: NoteBodyInputProps): ReactNode {
    const { colors } = useTheme();
    const body = useStore(store, (state) => state.note.body);
    const countText = `${formatNumber([...body].length)} of ${formatNumber(MAX_MULTILINE_LENGTH)}`;

    function recordCursor(cursorIndex: number): void {
        // An input without focus also reports a selection when its value is set.
        if (store.getState().isBodyFocused) {
            store.setState({ cursorIndex });
        }
    }

    return (
        <>
            <TextInput
                {...PRIVATE_INPUT_PROPS}
                aria-label="Note text"
                multiline
                scrollEnabled={false}
                textAlignVertical="top"
                placeholder="How did the session go?"
                placeholderTextColor={colors.muted}
                value={body}
                onChangeText={(text) => onChangeText(sanitizeInputText(text, true))}
                onSelectionChange={(event) => recordCursor(event.nativeEvent.selection.end)}
                onFocus={() => store.setState({ isBodyFocused: true })}
                onBlur={() => store.setState({ isBodyFocused: false })}
                className="min-h-52 p-0 font-normal text-base text-foreground"
            />
            <AppText
                variant="detail"
                color="muted"
                aria-label={`${countText} characters`}
                className="text-right"
            >
                {countText}
            </AppText>
        </>
    );
}
