import { useState, type ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';
import { QueryBoundary } from '@/components/shell/QueryBoundary';
import { ScrollScreen } from '@/components/shell/ScrollScreen';
import { useShareAction } from '@/components/shell/useShareAction';
import { WrapEditorButtons } from '@/components/wrap/WrapEditorButtons';
import { WrapIntro } from '@/components/wrap/WrapIntro';
import { WrapSectionCard } from '@/components/wrap/WrapSectionCard';
import { WrapSectionEntries } from '@/components/wrap/WrapSectionEntries';
import { getWrapContent } from '@/database/wrap';
import { joinDetails } from '@/domain/text';
import {
    filterEntriesBySection,
    formatWrapVersion,
    WRAP_SECTIONS,
    type WrapContent,
    type WrapSection,
} from '@/domain/wrap';
import { useClientScreenQuery, type WithClient } from '@/hooks/useClientQuery';
import { useIsLargeText } from '@/hooks/useTextScale';
import { useWrapEntryEditor } from '@/hooks/useWrapEntryEditor';
import type { ScreenProps } from '@/types/routes';

function WrapSections({ client, plan, entries }: WithClient<WrapContent>): ReactNode {
    const scrollViewRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
    const isLargeText = useIsLargeText();
    const shareAction = useShareAction(client.id, 'wrap');
    const editor = useWrapEntryEditor(client.id, entries);
    const [expandedSection, setExpandedSection] = useState<WrapSection | null>(null);
    const isEditorOpen = editor.isAdding || editor.editedEntry !== undefined;

    async function toggleSection(section: WrapSection): Promise<void> {
        if (await editor.close()) {
            setExpandedSection(section === expandedSection ? null : section);
        }
    }

    return (
        <ScrollScreen
            subtitle={joinDetails([client.displayName, plan && formatWrapVersion(plan)])}
            headerActions={entries.length > 0 ? shareAction : []}
            scrollViewRef={scrollViewRef}
            footer={isEditorOpen && !isLargeText && <WrapEditorButtons editor={editor} />}
        >
            {entries.length === 0 && expandedSection === null && <WrapIntro />}
            {WRAP_SECTIONS.map((section) => {
                const sectionEntries = filterEntriesBySection(entries, section);
                return (
                    <WrapSectionCard
                        key={section}
                        section={section}
                        entryCount={sectionEntries.length}
                        isExpanded={section === expandedSection}
                        onToggle={() => void toggleSection(section)}
                    >
                        <WrapSectionEntries
                            section={section}
                            entries={sectionEntries}
                            editor={editor}
                            scrollViewRef={scrollViewRef}
                        />
                    </WrapSectionCard>
                );
            })}
        </ScrollScreen>
    );
}

export function WrapScreen({ route }: ScreenProps<'Wrap'>): ReactNode {
    const { clientId } = route.params;
    const query = useClientScreenQuery(clientId, ['wrap'], (database) => getWrapContent(database, clientId));
    return <QueryBoundary query={query}>{(content) => <WrapSections {...content} />}</QueryBoundary>;
}
