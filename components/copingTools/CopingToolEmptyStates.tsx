import ListFilter from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { COPING_CATEGORY_LABELS, type CopingCategory } from '@/domain/copingTool';
import { EmptyState } from '../feedback/EmptyState';
import { AppButton } from '../ui/AppButton';
import { RECORD_ICONS } from '../ui/recordIcons';

export function NoCopingTools({
    onAdd,
    onOpenLibrary,
}: {
    onAdd: () => void;
    onOpenLibrary: () => void;
}): ReactNode {
    return (
        <EmptyState
            {...RECORD_ICONS.copingTools}
            title="No coping tools yet"
            message="Collect the things that help, so they are easy to find on a hard day."
        >
            <AppButton label="Add Tool" icon={Plus} onPress={onAdd} />
            <AppButton label="Starter tools" variant="secondary" onPress={onOpenLibrary} />
        </EmptyState>
    );
}

export function NoCategoryMatches({
    category,
    onClearFilter,
}: {
    category: CopingCategory;
    onClearFilter: () => void;
}): ReactNode {
    return (
        <EmptyState
            icon={ListFilter}
            tone="muted"
            title="No matches"
            message={`No tool is in the ${COPING_CATEGORY_LABELS[category]} category.`}
        >
            <AppButton label="Show all tools" variant="plain" onPress={onClearFilter} />
        </EmptyState>
    );
}
