import type { ReactNode } from 'react';
import { GUIDES, type GuideId } from '@/domain/help/guides';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { GUIDE_ICONS } from './guideIcons';

export function GuideRow({ guideId, onPress }: { guideId: GuideId; onPress: () => void }): ReactNode {
    const { title, summary } = GUIDES[guideId];
    return (
        <ListRow
            title={title}
            details={[summary]}
            leading={<IconTile {...GUIDE_ICONS[guideId]} />}
            onPress={onPress}
        />
    );
}
