import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { formatSectionCount, type ClientSummary, type HubSection } from '@/domain/clientSummary';
import { formatSectionDetail } from '@/domain/hubDetails';
import { formatNumber } from '@/domain/text';
import { useDateFormatContext } from '@/hooks/useTime';
import { createOverdueCountBadge } from '../ui/Badge';
import { RowGroup } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RECORD_ICONS } from '../ui/recordIcons';

const SECTION_LINKS = {
    goals: { title: 'Goals', routeName: 'GoalList' },
    wrapEntries: { title: 'WRAP', routeName: 'Wrap' },
    checkIns: { title: 'Check-ins', routeName: 'CheckInHistory' },
    copingTools: { title: 'Coping Tools', routeName: 'CopingToolList' },
    resources: { title: 'Resources', routeName: 'ResourceList' },
    appointments: { title: 'Appointments', routeName: 'AppointmentList' },
    notes: { title: 'Notes', routeName: 'NoteList' },
} as const;

interface HubSectionListProps {
    summary: ClientSummary;
    sections: HubSection[];
}

/** Memoized, because the hub re-renders each time a screen opens over it. */
export const HubSectionList = memo(function HubSectionList({
    summary,
    sections,
}: HubSectionListProps): ReactNode {
    const navigation = useNavigation();
    const dateFormatContext = useDateFormatContext();
    return (
        <RowGroup>
            {sections.map((section) => (
                <ListRow
                    key={section}
                    title={SECTION_LINKS[section].title}
                    details={[formatSectionDetail(summary, section, dateFormatContext)]}
                    leading={<IconTile {...RECORD_ICONS[section]} />}
                    badge={createOverdueCountBadge(summary.overdueCounts[section] ?? 0)}
                    value={formatNumber(summary.recordCounts[section])}
                    valueLabel={formatSectionCount(section, summary.recordCounts[section])}
                    onPress={() =>
                        navigation.navigate(SECTION_LINKS[section].routeName, { clientId: summary.client.id })
                    }
                />
            ))}
        </RowGroup>
    );
});
