import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDueState } from '@/domain/actionStep';
import type { AgendaStep, AgendaTask } from '@/domain/agenda';
import { joinAccessibilityLabel } from '@/domain/text';
import { useIsLargeText } from '@/hooks/useTextScale';
import { useToday } from '@/hooks/useTime';
import { DueStateLabel } from '../goals/DueStateLabel';
import { AppText } from '../ui/AppText';
import { Checkbox } from '../ui/Checkbox';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { RECORD_ICONS } from '../ui/recordIcons';
import { Touchable } from '../ui/Touchable';

interface TaskRowProps {
    task: AgendaTask;
    onToggleStep: (step: AgendaStep) => void;
}

/** A step or a resource follow-up. A step's checkbox is a separate target from the row, which opens its goal. */
export function TaskRow({ task, onToggleStep }: TaskRowProps): ReactNode {
    const navigation = useNavigation();
    const isLargeText = useIsLargeText();
    const dueText = formatDueState(task, useToday());
    const title = task.kind === 'step' ? task.text : `Follow up with ${task.text}`;

    function openRecord(): void {
        if (task.kind === 'step') {
            navigation.navigate('GoalEditor', { clientId: task.clientId, goalId: task.goalId });
        } else {
            navigation.navigate('ResourceForm', { clientId: task.clientId, resourceId: task.id });
        }
    }

    return (
        <View className={isLargeText ? 'px-4' : 'flex-row items-center gap-2 pr-4 pl-3.5'}>
            <View className="w-12 items-center">
                {task.kind === 'step' ? (
                    <Checkbox
                        label={joinAccessibilityLabel([title, task.displayName])}
                        isChecked={task.done}
                        onChange={() => onToggleStep(task)}
                    />
                ) : (
                    !isLargeText && <IconTile {...RECORD_ICONS.resources} />
                )}
            </View>
            <Touchable
                label={joinAccessibilityLabel([title, task.displayName, dueText])}
                onPress={openRecord}
                className="shrink grow flex-row items-center gap-3 py-3 pl-0.5"
            >
                <View className="flex-1 gap-1">
                    <AppText weight="semibold">{title}</AppText>
                    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
                        <AppText variant="detail" weight="medium" className="max-w-full">
                            {task.displayName}
                        </AppText>
                        {dueText && <DueStateLabel text={dueText} isOverdue={task.isOverdue} />}
                    </View>
                </View>
                {!isLargeText && <Icon icon={ChevronRight} size={18} />}
            </Touchable>
        </View>
    );
}
