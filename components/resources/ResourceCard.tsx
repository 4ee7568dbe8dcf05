import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ListedResource } from '@/database/resources';
import { formatDayInSentence } from '@/domain/dateFormat';
import { findPhoneNumbers, formatPhoneNumber } from '@/domain/phoneNumbers';
import { RESOURCE_STATUS_LABELS } from '@/domain/resource';
import { createMultilineExcerpt, joinAccessibilityLabel } from '@/domain/text';
import { useIsLargeText } from '@/hooks/useTextScale';
import { AppText } from '../ui/AppText';
import { Badge, createOverdueBadge, type BadgeProps } from '../ui/Badge';
import { RowGroup } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Touchable } from '../ui/Touchable';
import { CallRow } from './CallRow';
import { NEED_AREA_ICONS, RESOURCE_STATUS_ICONS } from './resourceIcons';

const MAX_EXCERPT_LENGTH = 160;

function listBadges({ status, followUpDate, isOverdue }: ListedResource, today: string): BadgeProps[] {
    const statusBadge = { label: RESOURCE_STATUS_LABELS[status], ...RESOURCE_STATUS_ICONS[status] };
    if (followUpDate === null || status === 'closed') {
        return [statusBadge];
    }
    const dayText = formatDayInSentence(followUpDate, today);
    return [
        statusBadge,
        isOverdue
            ? createOverdueBadge(`Overdue since ${dayText}`)
            : { label: `Follow up ${dayText}`, icon: CalendarDays, tone: 'muted' },
    ];
}

interface ResourceCardProps {
    resource: ListedResource;
    today: string;
    onOpen: () => void;
}

export function ResourceCard({ resource, today, onOpen }: ResourceCardProps): ReactNode {
    const isLargeText = useIsLargeText();
    const { provider, needArea, contact, nextStep } = resource;
    const badges = listBadges(resource, today);
    const nextStepText = nextStep && `Next: ${createMultilineExcerpt(nextStep, MAX_EXCERPT_LENGTH)}`;
    const phoneNumbers = findPhoneNumbers(contact);
    const isContactInCallRow = phoneNumbers.some(({ number }) => number === contact);
    const contactText = isContactInCallRow ? '' : createMultilineExcerpt(contact, MAX_EXCERPT_LENGTH);

    return (
        <RowGroup>
            <Touchable
                label={joinAccessibilityLabel([
                    provider,
                    ...badges.map((badge) => badge.label),
                    nextStepText,
                    contactText,
                ])}
                onPress={onOpen}
                className="gap-2.5 px-4 py-3.5"
            >
                <View className="flex-row items-center gap-3">
                    {!isLargeText && <IconTile {...NEED_AREA_ICONS[needArea]} />}
                    <View className="flex-1 gap-1">
                        <View className="flex-row items-center gap-2">
                            <AppText variant="headline" className="flex-1">
                                {provider}
                            </AppText>
                            {!isLargeText && <Icon icon={ChevronRight} size={18} />}
                        </View>
                        <View className="flex-row flex-wrap gap-1.5">
                            {badges.map((badge) => (
                                <Badge key={badge.label} {...badge} />
                            ))}
                        </View>
                    </View>
                </View>
                {(nextStepText !== '' || contactText !== '') && (
                    <View className="gap-0.5">
                        {nextStepText !== '' && <AppText>{nextStepText}</AppText>}
                        {contactText !== '' && (
                            <AppText variant="detail" color="muted">
                                {contactText}
                            </AppText>
                        )}
                    </View>
                )}
            </Touchable>
            {phoneNumbers.map((phoneNumber) => (
                <CallRow key={formatPhoneNumber(phoneNumber)} phoneNumber={phoneNumber} provider={provider} />
            ))}
        </RowGroup>
    );
}
