import CalendarX from 'lucide-react-native/icons/calendar-x';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { ERASE_CONFIRMATION_TEXT } from '@/constants/backup';
import { formatCountsByType } from '@/domain/backup/recordNames';
import type { RecordCounts } from '@/domain/recordSet';
import { Banner } from '../feedback/Banner';
import { FieldFrame } from '../forms/FieldFrame';
import { ScrollScreen } from '../shell/ScrollScreen';
import { AppButton } from '../ui/AppButton';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/Card';
import { SectionHeading } from '../ui/SectionHeading';
import { TextBox } from '../ui/TextBox';
import { ExportBackupRow } from './ExportBackupRow';
import { FactList } from './FactList';

const FIELD_LABEL = `Type ${ERASE_CONFIRMATION_TEXT} to confirm`;

interface EraseFormProps {
    counts: RecordCounts;
    confirmationText: string;
    onChangeText: (confirmationText: string) => void;
    onErase: () => void;
}

export function EraseForm({ counts, confirmationText, onChangeText, onErase }: EraseFormProps): ReactNode {
    return (
        <ScrollScreen
            footer={
                <AppButton
                    label="Erase everything"
                    variant="danger"
                    isDisabled={confirmationText.trim() !== ERASE_CONFIRMATION_TEXT}
                    onPress={onErase}
                />
            }
        >
            <Banner
                tone="danger"
                message="This cannot be undone. Only a backup can bring your records back."
            />
            <SectionHeading title="What will be erased" />
            <FactList
                facts={[
                    {
                        icon: Users,
                        tone: 'danger',
                        title: 'All records',
                        detail: formatCountsByType(counts) || 'There are none on this phone',
                    },
                    {
                        icon: CalendarX,
                        tone: 'danger',
                        title: 'Reminders and events',
                        detail: 'Including those that Evenstep added to your calendar',
                    },
                    {
                        icon: Settings,
                        tone: 'danger',
                        title: 'Settings',
                        detail: 'Your name, appearance and the app lock',
                    },
                ]}
            />
            {counts.clients > 0 && (
                <>
                    <RowGroup>
                        <ExportBackupRow />
                    </RowGroup>
                    <AppText variant="detail" color="muted" className="px-1 pb-1">
                        Backups saved outside Evenstep stay. Check that yours has finished saving or sending.
                    </AppText>
                </>
            )}
            <FieldFrame label={FIELD_LABEL}>
                <TextBox
                    label={FIELD_LABEL}
                    value={confirmationText}
                    onChangeText={onChangeText}
                    autoCapitalize="characters"
                    autoCorrect={false}
                />
            </FieldFrame>
        </ScrollScreen>
    );
}
