import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/feedback/EmptyState';
import { HandoutActions } from '@/components/sharing/HandoutActions';
import { ParagraphPreview } from '@/components/sharing/ParagraphPreview';
import { PlanSelector } from '@/components/sharing/PlanSelector';
import { ListScreen } from '@/components/shell/ListScreen';
import { QueryBoundary } from '@/components/shell/QueryBoundary';
import { ScrollScreen } from '@/components/shell/ScrollScreen';
import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { countPlanRecords, createHandout, type ClientPlans } from '@/domain/createHandout';
import { PLAN_KINDS, type PlanKind } from '@/domain/handout';
import { listHandoutParagraphs } from '@/domain/handoutText';
import { useClientPlans } from '@/hooks/useClientPlans';
import type { WithClient } from '@/hooks/useClientQuery';
import { useToday } from '@/hooks/useTime';
import type { ScreenProps } from '@/types/routes';

const NO_SELECTION_STATE = (
    <EmptyState
        icon={ListChecks}
        title="Choose a plan"
        message="Tick at least one plan to see what will be shared."
    />
);

function NothingToShare({ displayName, planKind }: { displayName: string; planKind?: PlanKind }): ReactNode {
    const navigation = useNavigation();
    return (
        <ScrollScreen subtitle={displayName}>
            <EmptyState
                icon={Share}
                title="Nothing to share yet"
                message={
                    planKind
                        ? 'Add something to this plan, then share or print it here.'
                        : 'Add a goal, a WRAP entry, a coping tool or a resource, then share or print it here.'
                }
            >
                <AppButton label="Go back" onPress={() => navigation.goBack()} />
            </EmptyState>
        </ScrollScreen>
    );
}

interface SharePlansProps {
    plans: WithClient<ClientPlans>;
    planKind?: PlanKind;
}

function SharePlans({ plans, planKind }: SharePlansProps): ReactNode {
    const today = useToday();
    const { displayName } = plans.client;
    const availableKinds = (planKind ? [planKind] : PLAN_KINDS).filter(
        (kind) => countPlanRecords(plans, kind) > 0,
    );
    const [selectedKinds, setSelectedKinds] = useState(availableKinds);

    if (availableKinds.length === 0) {
        return <NothingToShare displayName={displayName} planKind={planKind} />;
    }

    const hasSelection = selectedKinds.length > 0;
    const handout = hasSelection
        ? createHandout(plans, { displayName, planKinds: selectedKinds, today })
        : [];
    return (
        <ListScreen
            subtitle={displayName}
            header={
                <>
                    {!planKind && (
                        <PlanSelector
                            plans={plans}
                            availableKinds={availableKinds}
                            selectedKinds={selectedKinds}
                            onChange={setSelectedKinds}
                        />
                    )}
                    {hasSelection && (
                        <View className="gap-0.5">
                            <SectionHeading title="Exactly what will be shared" />
                            <AppText variant="detail" color="muted" className="px-1">
                                Notes and check-ins are never included.
                            </AppText>
                        </View>
                    )}
                </>
            }
            sections={[{ items: listHandoutParagraphs(handout) }]}
            getKey={(paragraph) => paragraph.key}
            renderItem={(paragraph) => <ParagraphPreview paragraph={paragraph} />}
            footer={hasSelection && <HandoutActions handout={handout} />}
            emptyState={NO_SELECTION_STATE}
        />
    );
}

export function SharePlansScreen({ route }: ScreenProps<'SharePlans'>): ReactNode {
    const { clientId, planKind } = route.params;
    return (
        <QueryBoundary query={useClientPlans(clientId)}>
            {(plans) => <SharePlans plans={plans} planKind={planKind} />}
        </QueryBoundary>
    );
}
