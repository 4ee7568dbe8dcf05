import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { CategoryFilter } from '@/components/copingTools/CategoryFilter';
import { CopingToolCard } from '@/components/copingTools/CopingToolCard';
import { NoCategoryMatches, NoCopingTools } from '@/components/copingTools/CopingToolEmptyStates';
import { ListScreen } from '@/components/shell/ListScreen';
import { QueryBoundary } from '@/components/shell/QueryBoundary';
import { ScrollScreen } from '@/components/shell/ScrollScreen';
import { useShareAction } from '@/components/shell/useShareAction';
import { RowGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RECORD_ICONS } from '@/components/ui/recordIcons';
import type { CopingCategory, CopingToolWithUsage } from '@/domain/copingTool';
import type { WithClient } from '@/hooks/useClientQuery';
import { useCopingToolsWithUsage, useSaveCopingTool } from '@/hooks/useCopingTools';
import { useRetainedOrder } from '@/hooks/useRetainedOrder';
import type { ScreenProps } from '@/types/routes';

function CopingToolList({ client, tools }: WithClient<{ tools: CopingToolWithUsage[] }>): ReactNode {
    const clientId = client.id;
    const navigation = useNavigation();
    const shareActions = useShareAction(clientId, 'copingTools');
    const saveMutation = useSaveCopingTool(clientId);
    const [category, setCategory] = useState<CopingCategory | null>(null);
    const { applyOrder, retainOrder } = useRetainedOrder();
    const orderedTools = applyOrder(tools);
    const matchingTools = orderedTools.filter((tool) => category === null || tool.category === category);

    function toggleFavorite(tool: CopingToolWithUsage): void {
        retainOrder(orderedTools);
        saveMutation.mutate({ ...tool, favorite: !tool.favorite });
    }

    // Both clear the filter, which could otherwise hide the tool that is added.
    function openNewToolForm(): void {
        setCategory(null);
        navigation.navigate('CopingToolForm', { clientId });
    }

    function openLibrary(): void {
        setCategory(null);
        navigation.navigate('CopingToolLibrary', { clientId });
    }

    if (tools.length === 0) {
        return (
            <ScrollScreen subtitle={client.displayName}>
                <NoCopingTools onAdd={openNewToolForm} onOpenLibrary={openLibrary} />
            </ScrollScreen>
        );
    }
    return (
        <ListScreen
            subtitle={client.displayName}
            headerActions={shareActions}
            floatingAction={{ label: 'Add Tool', onPress: openNewToolForm }}
            header={
                <>
                    <RowGroup>
                        <ListRow
                            title="Starter tools"
                            details={['Ideas to add with one tap']}
                            leading={<IconTile {...RECORD_ICONS.copingTools} />}
                            onPress={openLibrary}
                        />
                    </RowGroup>
                    <CategoryFilter value={category} onChange={setCategory} />
                </>
            }
            sections={[{ items: matchingTools }]}
            hasSeparateCards
            getKey={(tool) => tool.id}
            renderItem={(tool) => (
                <CopingToolCard
                    tool={tool}
                    onPress={() => navigation.navigate('CopingToolForm', { clientId, toolId: tool.id })}
                    onToggleFavorite={() => toggleFavorite(tool)}
                />
            )}
            emptyState={
                category ? (
                    <NoCategoryMatches category={category} onClearFilter={() => setCategory(null)} />
                ) : undefined
            }
        />
    );
}

export function CopingToolListScreen({ route }: ScreenProps<'CopingToolList'>): ReactNode {
    return (
        <QueryBoundary query={useCopingToolsWithUsage(route.params.clientId)}>
            {(data) => <CopingToolList {...data} />}
        </QueryBoundary>
    );
}
