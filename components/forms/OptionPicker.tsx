import { Picker } from '@react-native-picker/picker';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useFontScale } from '@/hooks/useTextScale';
import { useTheme } from '@/hooks/useTheme';
import { useIsLocked } from '@/stores/lockStore';
import { FieldButton } from '../ui/FieldButton';
import type { OptionControlProps } from '../ui/SegmentedControl';
import { PickerDialog } from './PickerDialog';
import { usePickerState } from './usePickerState';

const WHEEL_FONT_SIZE = 18;
const WHEEL_HEIGHT = 180;

function WheelDialog<Value extends string>({
    label,
    options,
    optionLabels,
    value,
    onChange,
    onDismiss,
}: OptionControlProps<Value> & { onDismiss: () => void }): ReactNode {
    const { colors } = useTheme();
    const fontScale = useFontScale();
    const [selectedValue, setSelectedValue] = useState(value);

    function confirmSelection(): void {
        onDismiss();
        onChange(selectedValue);
    }

    return (
        <PickerDialog label={label} onConfirm={confirmSelection} onDismiss={onDismiss}>
            <Picker
                accessibilityLabel={label}
                selectedValue={selectedValue}
                onValueChange={setSelectedValue}
                numberOfLines={2}
                // The iOS wheel ignores Dynamic Type.
                itemStyle={{
                    color: colors.foreground,
                    fontSize: WHEEL_FONT_SIZE * fontScale,
                    height: WHEEL_HEIGHT * fontScale,
                }}
            >
                {options.map((option) => (
                    <Picker.Item key={option} value={option} label={optionLabels[option]} />
                ))}
            </Picker>
        </PickerDialog>
    );
}

function WheelPicker<Value extends string>(props: OptionControlProps<Value>): ReactNode {
    const { isOpen, openPicker, closePicker } = usePickerState();
    return (
        <View>
            <FieldButton
                label={props.label}
                valueText={props.optionLabels[props.value]}
                icon={ChevronsUpDown}
                onPress={openPicker}
            />
            {isOpen && <WheelDialog {...props} onDismiss={closePicker} />}
        </View>
    );
}

/** Android's picker is itself a row that opens a native dialog. Unmounting it on lock closes that dialog. */
function DropdownPicker<Value extends string>({
    label,
    options,
    optionLabels,
    value,
    onChange,
}: OptionControlProps<Value>): ReactNode {
    const { colors } = useTheme();
    const isLocked = useIsLocked();
    return (
        <View className="min-h-12 justify-center overflow-hidden rounded-field border border-field-border bg-surface">
            {!isLocked && (
                <Picker
                    accessibilityLabel={label}
                    prompt={label}
                    selectedValue={value}
                    onValueChange={(option) => onChange(option)}
                    {...Platform.select({ android: { numberOfLines: 3 } })}
                    dropdownIconColor={colors.muted}
                    style={{ color: colors.foreground }}
                >
                    {options.map((option) => (
                        <Picker.Item
                            key={option}
                            value={option}
                            label={optionLabels[option]}
                            color={colors.foreground}
                        />
                    ))}
                </Picker>
            )}
        </View>
    );
}

/** A field row that opens the platform's picker. */
export const OptionPicker = Platform.OS === 'ios' ? WheelPicker : DropdownPicker;
