import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnounce } from '@/hooks/useAnnounce';
import { Banner } from '../feedback/Banner';
import { EmptyState } from '../feedback/EmptyState';
import { AppButton } from '../ui/AppButton';
import { ScrollScreen } from './ScrollScreen';

const READ_ERROR_TITLE = 'Could not load this';

function ReadErrorScreen({ onRetry }: { onRetry: () => void }): ReactNode {
    const announce = useAnnounce();
    useEffect(() => announce(READ_ERROR_TITLE), [announce]);
    return (
        <ScrollScreen>
            <EmptyState
                icon={CircleAlert}
                tone="danger"
                title={READ_ERROR_TITLE}
                message="The phone’s storage could not be read. Your records have not been changed."
            >
                <AppButton label="Retry" onPress={onRetry} />
            </EmptyState>
        </ScrollScreen>
    );
}

function RecordGoneScreen({ recordName }: { recordName: string }): ReactNode {
    const navigation = useNavigation();
    return (
        <ScrollScreen>
            <EmptyState
                icon={FileQuestionMark}
                tone="muted"
                title={`This ${recordName} is gone`}
                message="It was deleted from this phone."
            >
                <AppButton label="Go back" onPress={() => navigation.goBack()} />
            </EmptyState>
        </ScrollScreen>
    );
}

interface QueryBoundaryProps<Data> {
    /** Null data means that the screen's record no longer exists. */
    query: UseQueryResult<Data | null>;
    /** Names the record in the "gone" state, such as "goal". */
    recordName?: string;
    children: (data: Data) => ReactNode;
}

/** Shows a screen's loading, read error and record gone states, and otherwise its content. */
export function QueryBoundary<Data>({
    query,
    recordName = 'client',
    children,
}: QueryBoundaryProps<Data>): ReactNode {
    const retry = (): void => void query.refetch();

    if (query.data === undefined) {
        return query.isError ? <ReadErrorScreen onRetry={retry} /> : <View aria-busy className="flex-1" />;
    }
    if (query.data === null) {
        return <RecordGoneScreen recordName={recordName} />;
    }
    // After a failed re-read the content stays mounted, so that a form keeps what was typed.
    return (
        <>
            {query.isError && (
                <View className="px-4 pb-2">
                    <Banner
                        isAnnounced
                        tone="danger"
                        message="Could not load the latest changes."
                        action={{ label: 'Retry', onPress: retry }}
                    />
                </View>
            )}
            {children(query.data)}
        </>
    );
}
