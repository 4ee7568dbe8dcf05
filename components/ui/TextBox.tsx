import { Input, type InputProps } from 'heroui-native/input';
import type { ReactNode, Ref } from 'react';
import type { TextInput } from 'react-native';
import { sanitizeInputText } from '@/domain/text';
import { joinClassNames } from './classNames';

/** Keeps record text out of the system's autofill. */
export const PRIVATE_INPUT_PROPS = { autoComplete: 'off', importantForAutofill: 'no' } as const;

export interface TextBoxProps extends Omit<InputProps, 'value' | 'onChangeText'> {
    label: string;
    value: string;
    onChangeText: (text: string) => void;
    ref?: Ref<TextInput>;
}

/**
 * A bordered input that wraps and grows with its text. It accepts line breaks only when multiline, and never cuts
 * input: schemas report length.
 */
export function TextBox({
    label,
    onChangeText,
    multiline = false,
    isInvalid,
    className,
    ...inputProps
}: TextBoxProps): ReactNode {
    const isNumeric = inputProps.inputMode !== undefined;
    return (
        <Input
            {...PRIVATE_INPUT_PROPS}
            aria-label={label}
            isInvalid={isInvalid}
            multiline={!isNumeric}
            scrollEnabled={false}
            submitBehavior={multiline ? 'newline' : 'blurAndSubmit'}
            textAlignVertical={multiline ? 'top' : 'center'}
            returnKeyType={multiline ? 'default' : 'done'}
            onChangeText={(text) => onChangeText(sanitizeInputText(text, multiline))}
            className={joinClassNames(
                'px-3.5 py-3',
                // A line height shifts the text of a one-line input downward on iOS.
                isNumeric ? 'text-[length:var(--text-base)]' : 'text-base',
                isInvalid ? 'border-2 border-danger' : 'android:border android:border-field-border',
                className,
            )}
            {...inputProps}
        />
    );
}
