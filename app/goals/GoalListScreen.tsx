import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/feedback/EmptyState';
import { GoalCard } from '@/components/goals/GoalCard';
import { ListScreen } from '@/components/shell/ListScreen';
import { QueryBoundary } from '@/components/shell/QueryBoundary';
import { ScrollScreen } from '@/components/shell/ScrollScreen';
import { useShareAction } from '@/components/shell/useShareAction';
import { AppButton } from '@/components/ui/AppButton';
import { RECORD_ICONS } from '@/components/ui/recordIcons';
import { GOAL_STATUS_LABELS, type GoalStatus } from '@/domain/goal';
import { useGoals } from '@/hooks/useGoals';
import { useStepToggle } from '@/hooks/useStepToggle';
import { useToday } from '@/hooks/useTime';
import type { ScreenProps } from '@/types/routes';

const SECTION_STATUSES: GoalStatus[] = ['active', 'draft', 'achieved', 'dropped'];

export function GoalListScreen({ navigation, route }: ScreenProps<'GoalList'>): ReactNode {
    const { clientId } = route.params;
    const today = useToday();
    const toggleStep = useStepToggle();
    const headerActions = useShareAction(clientId, 'goals');
    const addAction = { label: 'Add Goal', onPress: () => navigation.navigate('GoalEditor', { clientId }) };

    return (
        <QueryBoundary query={useGoals(clientId)}>
            {({ client, goals }) =>
                goals.length > 0 ? (
                    <ListScreen
                        subtitle={client.displayName}
                        headerActions={headerActions}
                        floatingAction={addAction}
                        hasSeparateCards
                        sections={SECTION_STATUSES.map((status) => ({
                            title: GOAL_STATUS_LABELS[status],
                            items: goals.filter((goal) => goal.status === status),
                        }))}
                        getKey={(goal) => goal.id}
                        renderItem={(goal) => (
                            <GoalCard
                                goal={goal}
                                today={today}
                                onOpen={() =>
                                    navigation.navigate('GoalEditor', { clientId, goalId: goal.id })
                                }
                                onToggleStep={toggleStep}
                            />
                        )}
                    />
                ) : (
                    <ScrollScreen subtitle={client.displayName}>
                        <EmptyState
                            {...RECORD_ICONS.goals}
                            title="No goals yet"
                            message="Name one thing worth working toward, then break it into small steps together."
                        >
                            <AppButton icon={Plus} {...addAction} />
                        </EmptyState>
                    </ScrollScreen>
                )
            }
        </QueryBoundary>
    );
}
