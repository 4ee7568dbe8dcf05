import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatCountsByType } from '@/domain/backup/recordNames';
import { sumRecordCounts } from '@/domain/recordSet';
import { formatNumber } from '@/domain/text';
import { useAnnounce } from '@/hooks/useAnnounce';
import type { CompletedImport } from '@/services/importBackup';
import { EmptyState } from '../feedback/EmptyState';
import { ScrollScreen } from '../shell/ScrollScreen';
import { AppButton } from '../ui/AppButton';
import { AppText } from '../ui/AppText';
import { FactList, type Fact } from './FactList';

const TITLE = 'Backup imported';

const CHANGE_ROWS = [
    { change: 'added', icon: Plus, tone: 'success', emptyDetail: 'Nothing was new' },
    { change: 'updated', icon: RefreshCw, tone: 'accent', emptyDetail: 'Nothing was changed' },
    { change: 'kept', icon: Check, tone: 'muted', emptyDetail: 'Nothing stayed from before' },
    { change: 'removed', icon: Minus, tone: 'danger', emptyDetail: 'Nothing was removed' },
] as const;

const MODE_MESSAGES = {
    merge: 'The backup and this phone’s records are now combined.',
    replace: 'This phone now holds the backup’s records and settings.',
};

function listFacts({ mode, summary: { counts } }: CompletedImport): Fact[] {
    return CHANGE_ROWS.filter(({ change }) => mode === 'replace' || change !== 'removed').map(
        ({ change, icon, tone, emptyDetail }) => ({
            icon,
            tone,
            title: `${formatNumber(sumRecordCounts(counts[change]))} ${change}`,
            detail: formatCountsByType(counts[change]) || emptyDetail,
        }),
    );
}

export function ImportReport({ result, onDone }: { result: CompletedImport; onDone: () => void }): ReactNode {
    const announce = useAnnounce();
    const facts = listFacts(result);
    const announcement = `${TITLE}: ${facts.map((fact) => fact.title).join(', ')}`;
    useEffect(() => announce(announcement), [announce, announcement]);

    return (
        <ScrollScreen footer={<AppButton label="Done" onPress={onDone} />}>
            <View className="-mb-8">
                <EmptyState
                    icon={CircleCheck}
                    tone="success"
                    title={TITLE}
                    message={MODE_MESSAGES[result.mode]}
                />
            </View>
            <FactList facts={facts} />
            <AppText variant="detail" color="muted" className="px-1">
                No calendar events were added. Upcoming appointments get their reminders if notifications are
                on.
            </AppText>
        </ScrollScreen>
    );
}
