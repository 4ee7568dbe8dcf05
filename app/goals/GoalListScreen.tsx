import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/feedback/EmptyState';
import { GoalCard } from '@/components/goals/GoalCard';
import { ListScreen } from '@/components/shell/ListScreen';
import { groupIntoSections } from '@/components/shell/listSections';
import { QueryBoundary } from '@/components/shell/QueryBoundary';
import { ScrollScreen } from '@/components/shell/ScrollScreen';
import { useShareAction } from '@/components/shell/useShareAction';
import { AppButton } from '@/components/ui/AppButton';
import { RECORD_ICONS } from '@/components/ui/recordIcons';
import type { GoalWithSteps } from '@/database/goals';
import { sortOpenStepsFirst } from '@/domain/actionStep';
import { GOAL_STATUS_LABELS } from '@/domain/goal';
import type { WithClient } from '@/hooks/useClientQuery';
import { useGoals } from '@/hooks/useGoals';
import { useRetainedOrder } from '@/hooks/useRetainedOrder';
import { useStepToggle } from '@/hooks/useStepToggle';
import { useToday } from '@/hooks/useTime';
import type { ScreenProps } from '@/types/routes';

function GoalList({ client, goals }: WithClient<{ goals: GoalWithSteps[] }>): ReactNode {
    const clientId = client.id;
    const navigation = useNavigation();
    const today = useToday();
    const toggleStep = useStepToggle();
    const { applyOrder, retainOrder } = useRetainedOrder();
    const headerActions = useShareAction(clientId, 'goals');
    const addAction = { label: 'Add Goal', onPress: () => navigation.navigate('GoalEditor', { clientId }) };
    const listedGoals = goals.map((goal) => ({ ...goal, steps: applyOrder(sortOpenStepsFirst(goal.steps)) }));

    if (goals.length === 0) {
        return (
            <ScrollScreen subtitle={client.displayName}>
                <EmptyState
                    {...RECORD_ICONS.goals}
                    title="No goals yet"
                    message="Name one thing worth working toward, then break it into small steps together."
                >
                    <AppButton icon={Plus} {...addAction} />
                </EmptyState>
            </ScrollScreen>
        );
    }
    return (
        <ListScreen
            subtitle={client.displayName}
            headerActions={headerActions}
            floatingAction={addAction}
            hasSeparateCards
            sections={groupIntoSections(listedGoals, (goal) => GOAL_STATUS_LABELS[goal.status])}
            getKey={(goal) => goal.id}
            renderItem={(goal) => (
                <GoalCard
                    goal={goal}
                    today={today}
                    onOpen={() => navigation.navigate('GoalEditor', { clientId, goalId: goal.id })}
                    onToggleStep={(step) => {
                        retainOrder(listedGoals.flatMap(({ steps }) => steps));
                        toggleStep(step);
                    }}
                />
            )}
        />
    );
}

export function GoalListScreen({ route }: ScreenProps<'GoalList'>): ReactNode {
    return (
        <QueryBoundary query={useGoals(route.params.clientId)}>
            {(data) => <GoalList {...data} />}
        </QueryBoundary>
    );
}
