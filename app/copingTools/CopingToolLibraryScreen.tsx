import type { ReactNode } from 'react';
import { StarterToolCard } from '@/components/copingTools/StarterToolCard';
import { ListScreen } from '@/components/shell/ListScreen';
import { groupIntoSections } from '@/components/shell/listSections';
import { QueryBoundary } from '@/components/shell/QueryBoundary';
import { AppText } from '@/components/ui/AppText';
import { COPING_CATEGORY_LABELS, type CopingTool } from '@/domain/copingTool';
import { findAddedTool, STARTER_COPING_TOOLS, type StarterCopingTool } from '@/domain/starterCopingTools';
import { useAddStarterTool, useCopingTools } from '@/hooks/useCopingTools';
import { useToast } from '@/hooks/useToast';
import type { ScreenProps } from '@/types/routes';

const SECTIONS = groupIntoSections(STARTER_COPING_TOOLS, (tool) => COPING_CATEGORY_LABELS[tool.category]);

export function CopingToolLibraryScreen({ navigation, route }: ScreenProps<'CopingToolLibrary'>): ReactNode {
    const { clientId } = route.params;
    const showToast = useToast();
    const addMutation = useAddStarterTool(clientId);

    function addOrEditTool(starterTool: StarterCopingTool, addedTool: CopingTool | undefined): void {
        if (addedTool) {
            navigation.navigate('CopingToolForm', { clientId, toolId: addedTool.id });
        } else {
            addMutation.mutate(starterTool, { onSuccess: () => showToast('Coping tool added') });
        }
    }

    return (
        <QueryBoundary query={useCopingTools(clientId)}>
            {({ client, tools }) => (
                <ListScreen
                    subtitle={client.displayName}
                    header={
                        <AppText className="px-1">
                            Not every tool suits every person. Add the ones that sound right, then change the
                            words to fit.
                        </AppText>
                    }
                    sections={SECTIONS}
                    hasSeparateCards
                    getKey={(starterTool) => starterTool.name}
                    renderItem={(starterTool) => {
                        const addedTool = findAddedTool(tools, starterTool);
                        return (
                            <StarterToolCard
                                tool={starterTool}
                                isAdded={addedTool !== undefined}
                                onPress={() => addOrEditTool(starterTool, addedTool)}
                            />
                        );
                    }}
                />
            )}
        </QueryBoundary>
    );
}
