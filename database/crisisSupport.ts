import type { CopingTool } from '@/domain/copingTool';
import { filterEntriesBySection, type WrapEntry } from '@/domain/wrap';
import type { Database } from '@/types/database';
import { listCopingTools } from './copingTools';
import { listWrapEntries } from './wrap';

export interface CrisisSupport {
    crisisPlan: WrapEntry[];
    breakingDown: WrapEntry[];
    favoriteTools: CopingTool[];
}

export function getCrisisSupport(database: Database, clientId: string): CrisisSupport {
    const entries = listWrapEntries(database, clientId);
    return {
        crisisPlan: filterEntriesBySection(entries, 'crisisPlan'),
        breakingDown: filterEntriesBySection(entries, 'breakingDown'),
        favoriteTools: listCopingTools(database, clientId).filter((tool) => tool.favorite),
    };
}
