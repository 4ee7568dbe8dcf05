import type { CrisisSupport } from '@/database/crisisSupport';
import { WRAP_SECTION_LABELS } from '@/domain/wrap';
import type { ListSection } from '../shell/listSections';

export interface CrisisItem {
    id: string;
    title?: string;
    text: string;
    isPlaceholder?: boolean;
}

function createSection(title: string, items: CrisisItem[], emptyText: string): ListSection<CrisisItem> {
    return { title, items: items.length > 0 ? items : [{ id: title, text: emptyText, isPlaceholder: true }] };
}

/** An empty section holds one placeholder item. Returns no sections when all three are empty. */
export function createCrisisSections({
    crisisPlan,
    breakingDown,
    favoriteTools,
}: CrisisSupport): ListSection<CrisisItem>[] {
    if (crisisPlan.length + breakingDown.length + favoriteTools.length === 0) {
        return [];
    }
    // Ids are unique within a table only, and the list needs keys that are unique across sections.
    const toolItems = favoriteTools.map((tool) => ({
        id: `tool:${tool.id}`,
        title: tool.name,
        text: tool.howTo,
    }));
    const emptyEntriesText = 'Nothing here yet. Add it in the WRAP.';
    return [
        createSection(WRAP_SECTION_LABELS.crisisPlan, crisisPlan, emptyEntriesText),
        createSection(WRAP_SECTION_LABELS.breakingDown, breakingDown, emptyEntriesText),
        createSection('Favorite coping tools', toolItems, 'No favorites yet. Choose some in Coping Tools.'),
    ];
}
