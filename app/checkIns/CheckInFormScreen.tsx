import { useState, type ReactNode } from 'react';
import { CheckInForm } from '@/components/checkIns/CheckInForm';
import { QueryBoundary } from '@/components/shell/QueryBoundary';
import { useCheckInFormData } from '@/hooks/useCheckIns';
import { useToday } from '@/hooks/useTime';
import type { ScreenProps } from '@/types/routes';

export function CheckInFormScreen({ route }: ScreenProps<'CheckInForm'>): ReactNode {
    const { clientId } = route.params;
    const today = useToday();
    // State, so that a form that is open at midnight keeps its date.
    const [openedDate, setOpenedDate] = useState(route.params.date ?? today);
    return (
        <QueryBoundary query={useCheckInFormData(clientId, openedDate)}>
            {(data) => (
                <CheckInForm key={openedDate} {...data} initialDate={openedDate} onOpenDate={setOpenedDate} />
            )}
        </QueryBoundary>
    );
}
