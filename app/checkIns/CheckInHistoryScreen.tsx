import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { CheckInRow } from '@/components/checkIns/CheckInRow';
import { CheckInSummary } from '@/components/checkIns/CheckInSummary';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListScreen } from '@/components/shell/ListScreen';
import { groupIntoSections, type ListSection } from '@/components/shell/listSections';
import { QueryBoundary } from '@/components/shell/QueryBoundary';
import { ScrollScreen } from '@/components/shell/ScrollScreen';
import { AppButton } from '@/components/ui/AppButton';
import { RECORD_ICONS } from '@/components/ui/recordIcons';
import type { CheckInScores } from '@/domain/checkIn';
import { formatMonthHeading } from '@/domain/dateFormat';
import { useCheckInHistory } from '@/hooks/useCheckIns';
import { useToday } from '@/hooks/useTime';
import type { ScreenProps } from '@/types/routes';

/** Formats one heading per month, not one per check-in. */
function groupByMonth(checkIns: CheckInScores[], today: string): ListSection<CheckInScores>[] {
    return groupIntoSections(checkIns, ({ date }) => date.slice(0, 7)).map(({ title: month, items }) => ({
        title: month && formatMonthHeading(month, today),
        items,
    }));
}

export function CheckInHistoryScreen({ navigation, route }: ScreenProps<'CheckInHistory'>): ReactNode {
    const { clientId } = route.params;
    const today = useToday();
    const newAction = {
        label: 'New Check-in',
        onPress: () => navigation.navigate('CheckInForm', { clientId }),
    };
    return (
        <QueryBoundary query={useCheckInHistory(clientId)}>
            {({ client, checkIns }) =>
                checkIns.length === 0 ? (
                    <ScrollScreen subtitle={client.displayName}>
                        <EmptyState
                            {...RECORD_ICONS.checkIns}
                            title="No check-ins yet"
                            message="Four quick scores show how the days are going, and what is changing."
                        >
                            <AppButton icon={Plus} {...newAction} />
                        </EmptyState>
                    </ScrollScreen>
                ) : (
                    <ListScreen
                        subtitle={client.displayName}
                        floatingAction={newAction}
                        header={<CheckInSummary checkIns={checkIns} />}
                        sections={groupByMonth(checkIns, today)}
                        getKey={(checkIn) => checkIn.date}
                        renderItem={(checkIn) => (
                            <CheckInRow
                                checkIn={checkIn}
                                onPress={() =>
                                    navigation.navigate('CheckInForm', { clientId, date: checkIn.date })
                                }
                            />
                        )}
                    />
                )
            }
        </QueryBoundary>
    );
}
