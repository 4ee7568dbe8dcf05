import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import type { CheckInFormInput } from '@/domain/checkInForm';
import type { CopingTool } from '@/domain/copingTool';
import { AppButton } from '../ui/AppButton';
import { AppText } from '../ui/AppText';
import { ButtonRow } from '../ui/ButtonRow';
import { RowGroup } from '../ui/Card';
import { Checkbox } from '../ui/Checkbox';
import { SectionHeading } from '../ui/SectionHeading';

/** Bounds the rows that are mounted, because the form's scroll view is not virtualized. */
const TOOL_PAGE_SIZE = 20;

interface CopingToolsFieldProps {
    control: Control<CheckInFormInput, unknown, unknown>;
    clientId: string;
    copingTools: CopingTool[];
}

export function CopingToolsField({ control, clientId, copingTools }: CopingToolsFieldProps): ReactNode {
    const navigation = useNavigation();
    const [visibleCount, setVisibleCount] = useState(TOOL_PAGE_SIZE);
    const { value: selectedIds, onChange } = useController({ control, name: 'copingToolIds' }).field;

    function setToolSelected(toolId: string, isSelected: boolean): void {
        onChange(isSelected ? [...selectedIds, toolId] : selectedIds.filter((id) => id !== toolId));
    }

    return (
        <>
            <SectionHeading title="Coping tools used" />
            <RowGroup>
                {copingTools.slice(0, visibleCount).map(({ id, name }) => (
                    <View key={id} className="px-4 py-0.5">
                        <Checkbox
                            label={name}
                            isChecked={selectedIds.includes(id)}
                            onChange={(isChecked) => setToolSelected(id, isChecked)}
                        >
                            <AppText>{name}</AppText>
                        </Checkbox>
                    </View>
                ))}
                {copingTools.length > visibleCount && (
                    <AppButton
                        label="Show more tools"
                        variant="plain"
                        onPress={() => setVisibleCount(visibleCount + TOOL_PAGE_SIZE)}
                    />
                )}
                <View className="gap-3 p-4">
                    {copingTools.length === 0 && (
                        <AppText color="muted">
                            No coping tools yet. Add one now: your answers stay here.
                        </AppText>
                    )}
                    <ButtonRow>
                        <AppButton
                            label="Add a tool"
                            icon={Plus}
                            variant="secondary"
                            className="grow"
                            onPress={() => navigation.navigate('CopingToolForm', { clientId })}
                        />
                        <AppButton
                            label="Starter tools"
                            variant="secondary"
                            className="grow"
                            onPress={() => navigation.navigate('CopingToolLibrary', { clientId })}
                        />
                    </ButtonRow>
                </View>
            </RowGroup>
        </>
    );
}
