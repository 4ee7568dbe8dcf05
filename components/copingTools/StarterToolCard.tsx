import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { StarterCopingTool } from '@/domain/starterCopingTools';
import { useIsLargeText } from '@/hooks/useTextScale';
import { AppButton } from '../ui/AppButton';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { CopingToolTitle } from './CopingToolTitle';

interface StarterToolCardProps {
    tool: StarterCopingTool;
    isAdded: boolean;
    /** Adds the tool or, when isAdded, opens the client's copy. */
    onPress: () => void;
}

export function StarterToolCard({ tool, isAdded, onPress }: StarterToolCardProps): ReactNode {
    const isLargeText = useIsLargeText();
    const label = isAdded ? 'Edit' : 'Add';
    const button = (
        <AppButton
            label={label}
            accessibilityLabel={`${label} ${tool.name}`}
            icon={isAdded ? Pencil : Plus}
            variant={isAdded ? 'plain' : 'secondary'}
            onPress={onPress}
        />
    );
    return (
        <Card className="gap-2.5 p-4">
            <View className="flex-row items-center gap-2">
                <CopingToolTitle tool={tool} detail={isAdded && 'Added'} />
                {!isLargeText && button}
            </View>
            <AppText>{tool.howTo}</AppText>
            {isLargeText && button}
        </Card>
    );
}
