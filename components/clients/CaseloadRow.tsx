import { memo, type ReactNode } from 'react';
import type { CaseloadEntry } from '@/domain/caseload';
import { formatFullDate, formatInstant, type DateFormatContext } from '@/domain/dateFormat';
import { formatCount, joinDetails } from '@/domain/text';
import { createOverdueCountBadge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { Avatar } from './Avatar';

interface CaseloadRowProps {
    entry: CaseloadEntry;
    /** Adds a line that tells this client from another of the same name. */
    hasSharedName: boolean;
    dateFormatContext: DateFormatContext;
    onOpen: (clientId: string) => void;
}

export const CaseloadRow = memo(function CaseloadRow({
    entry,
    hasSharedName,
    dateFormatContext,
    onOpen,
}: CaseloadRowProps): ReactNode {
    const { id, displayName, preferredName, intakeDate, nextAppointmentAt, openStepCount, overdueCount } =
        entry;
    return (
        <ListRow
            title={displayName}
            details={[
                hasSharedName &&
                    joinDetails([
                        preferredName && `Goes by ${preferredName}`,
                        `Intake ${formatFullDate(intakeDate)}`,
                    ]),
                joinDetails([
                    nextAppointmentAt
                        ? formatInstant(nextAppointmentAt, dateFormatContext)
                        : 'No appointment',
                    openStepCount > 0 ? formatCount(openStepCount, 'open step') : 'No open steps',
                ]),
            ]}
            leading={<Avatar clientId={id} displayName={displayName} />}
            badge={createOverdueCountBadge(overdueCount)}
            hasChevron={false}
            onPress={() => onOpen(id)}
        />
    );
});
