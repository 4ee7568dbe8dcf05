import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../feedback/EmptyState';
import { AppButton } from '../ui/AppButton';
import { AppMark } from '../ui/AppMark';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface EmptyCaseloadProps {
    onAddClient: () => void;
    onRestore: () => void;
}

export function EmptyCaseload({ onAddClient, onRestore }: EmptyCaseloadProps): ReactNode {
    return (
        <>
            <EmptyState
                illustration={
                    <View className="size-46 items-center justify-center rounded-full bg-accent-tint">
                        <AppMark size={104} />
                    </View>
                }
                title="No clients yet"
                message="Add the first person you support, then build goals and a wellness plan together."
            >
                <AppButton label="Add Client" icon={Plus} onPress={onAddClient} />
                <AppButton label="Restore from a backup" variant="plain" onPress={onRestore} />
            </EmptyState>
            <View className="flex-row items-center justify-center gap-1.5 pb-2">
                <Icon icon={Lock} size={15} />
                <AppText variant="detail" color="muted" className="shrink">
                    Your records stay on this phone
                </AppText>
            </View>
        </>
    );
}
