import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CLIENT_STATUS_LABELS, PROGRAM_LABELS, type Client } from '@/domain/client';
import { formatMonthAndYear } from '@/domain/dateFormat';
import { joinDetails } from '@/domain/text';
import { useIsLargeText } from '@/hooks/useTextScale';
import { AppText } from '../ui/AppText';
import { Avatar } from './Avatar';

function formatStatus({ status, intakeDate }: Client): string {
    const intakeMonth = formatMonthAndYear(intakeDate);
    return status === 'active'
        ? `Active since ${intakeMonth}`
        : joinDetails([CLIENT_STATUS_LABELS[status], `Intake ${intakeMonth}`]);
}

export function ClientIdentity({ client }: { client: Client }): ReactNode {
    const details = [
        joinDetails([client.preferredName && `Goes by ${client.preferredName}`, client.pronouns]),
        joinDetails([PROGRAM_LABELS[client.program], formatStatus(client)]),
    ];
    return (
        <View className="flex-row items-center gap-3.5 px-1 pb-1">
            {!useIsLargeText() && <Avatar isLarge clientId={client.id} displayName={client.displayName} />}
            <View className="flex-1">
                <AppText isHeading variant="title">
                    {client.displayName}
                </AppText>
                {details.filter(Boolean).map((detail) => (
                    <AppText key={detail} variant="detail" color="muted">
                        {detail}
                    </AppText>
                ))}
            </View>
        </View>
    );
}
