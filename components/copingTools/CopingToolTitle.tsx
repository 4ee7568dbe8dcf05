import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { CopingTool } from '@/domain/copingTool';
import { useIsLargeText } from '@/hooks/useTextScale';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { CATEGORY_ICONS } from './categoryIcons';

interface CopingToolTitleProps {
    tool: Pick<CopingTool, 'name' | 'category'>;
    detail?: string | false;
}

export function CopingToolTitle({ tool, detail }: CopingToolTitleProps): ReactNode {
    return (
        <View className="shrink grow flex-row items-center gap-3">
            {!useIsLargeText() && <IconTile icon={CATEGORY_ICONS[tool.category]} tone="teal" />}
            <View className="flex-1">
                <AppText variant="headline">{tool.name}</AppText>
                {detail && (
                    <AppText variant="detail" color="muted">
                        {detail}
                    </AppText>
                )}
            </View>
        </View>
    );
}
