import { Input, type InputProps } from 'heroui-native/input';
import type { ReactNode, Ref } from 'react';
import type { TextInput } from 'react-native';
import { sanitizeInputText } from '@/domain/text';
import { joinClassNames } from './classNames';

/** Keeps record text out of autofill stores and Android's keyboard suggestions from other apps. */
export const PRIVATE_INPUT_PROPS = { autoComplete: 'off', importantForAutofill: 'no' } as const;

export interface TextBoxProps extends Omit<InputProps, 'value' | 'onChangeText'> {
    label: string;
    value: string;
    onChangeText: (text: string) => void;
    ref?: Ref<TextInput>;
}

/** A bordered text input that grows with its text when multiline. It never cuts input: schemas report length. */
export function TextBox({
    label,
    onChangeText,
    multiline = false,
    isInvalid,
    className,
    ...inputProps
}: TextBoxProps): ReactNode {
    return (
        <Input
            {...PRIVATE_INPUT_PROPS}
            aria-label={label}
            isInvalid={isInvalid}
            multiline={multiline}
            scrollEnabled={multiline ? false : undefined}
            textAlignVertical={multiline ? 'top' : 'center'}
            returnKeyType={multiline ? 'default' : 'done'}
            onChangeText={(text) => onChangeText(sanitizeInputText(text, multiline))}
            className={joinClassNames(
                'px-3.5 py-3 text-base',
                isInvalid ? 'border-2 border-danger' : 'android:border android:border-field-border',
                className,
            )}
            {...inputProps}
        />
    );
}
