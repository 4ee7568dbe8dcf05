import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { sanitizeInputText } from '@/domain/text';
import { useIsLargeText } from '@/hooks/useTextScale';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { PRIVATE_INPUT_PROPS } from './TextBox';

interface SearchBoxProps {
    label: string;
    value: string;
    onChangeText: (text: string) => void;
}

/** At large text the label moves above the box, because a placeholder cannot wrap. */
export function SearchBox({ label, value, onChangeText }: SearchBoxProps): ReactNode {
    const { colors } = useTheme();
    const isLargeText = useIsLargeText();
    return (
        <View className="gap-1.5">
            {isLargeText && (
                <AppText aria-hidden color="muted">
                    {label}
                </AppText>
            )}
            <View className="flex-row items-center rounded-[26px] border border-field-border bg-surface pl-4">
                <Icon icon={Search} />
                <TextInput
                    {...PRIVATE_INPUT_PROPS}
                    role="searchbox"
                    aria-label={label}
                    placeholder={isLargeText ? undefined : label}
                    placeholderTextColor={colors.muted}
                    autoCapitalize="none"
                    autoCorrect={false}
                    returnKeyType="search"
                    value={value}
                    onChangeText={(text) => onChangeText(sanitizeInputText(text, false))}
                    className="min-h-12 min-w-0 flex-1 px-2.5 font-normal text-[length:var(--text-base)] text-foreground"
                />
                {value !== '' && (
                    <IconButton
                        label="Clear search"
                        icon={X}
                        color="muted"
                        onPress={() => onChangeText('')}
                    />
                )}
            </View>
        </View>
    );
}
