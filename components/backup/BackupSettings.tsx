import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { SectionHeading } from '../ui/SectionHeading';
import { ExportBackupRow } from './ExportBackupRow';

export function BackupSettings(): ReactNode {
    const navigation = useNavigation();
    return (
        <>
            <SectionHeading title="Backup" />
            <RowGroup>
                <ExportBackupRow />
                <ListRow
                    title="Import backup"
                    details={['Restore or merge from a file']}
                    leading={<IconTile icon={Download} tone="teal" />}
                    onPress={() => navigation.navigate('ImportBackup')}
                />
            </RowGroup>
            <AppText variant="detail" color="muted" className="px-1">
                Your records are kept out of this phone’s cloud backup, so an export is your only backup if
                the phone is lost or replaced.
            </AppText>
            <RowGroup>
                <ListRow
                    title="Erase all data"
                    titleColor="danger"
                    leading={<IconTile icon={Trash} tone="danger" />}
                    onPress={() => navigation.navigate('EraseData')}
                />
            </RowGroup>
        </>
    );
}
