import type { ReactNode } from 'react';
import { AppText } from '../ui/AppText';
import { Badge, createOverdueBadge } from '../ui/Badge';

export function DueStateLabel({ text, isOverdue }: { text: string; isOverdue: boolean }): ReactNode {
    return isOverdue ? (
        <Badge {...createOverdueBadge(text)} />
    ) : (
        <AppText variant="detail" color="muted">
            {text}
        </AppText>
    );
}
