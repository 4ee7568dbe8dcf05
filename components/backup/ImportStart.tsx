import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useEffect, type ReactNode } from 'react';
import { useAnnounce } from '@/hooks/useAnnounce';
import { EmptyState } from '../feedback/EmptyState';
import { ScrollScreen } from '../shell/ScrollScreen';
import { AppButton } from '../ui/AppButton';
import { AppText } from '../ui/AppText';

const REFUSAL_TITLE = 'This file cannot be imported';

export function ImportStart({ onChooseFile }: { onChooseFile: () => void }): ReactNode {
    return (
        <ScrollScreen>
            <EmptyState
                icon={ArchiveRestore}
                title="Bring your records back"
                message="Choose a file that you exported from Evenstep. You will see what is in it before anything changes."
            >
                <AppButton label="Choose a file" icon={FolderOpen} onPress={onChooseFile} />
            </EmptyState>
        </ScrollScreen>
    );
}

export function ImportRefusal({
    message,
    onChooseFile,
}: {
    message: string;
    onChooseFile: () => void;
}): ReactNode {
    const announce = useAnnounce();
    useEffect(() => announce(`${REFUSAL_TITLE}. ${message}`), [announce, message]);
    return (
        <ScrollScreen>
            <EmptyState icon={FileX} tone="danger" title={REFUSAL_TITLE} message={message}>
                <AppButton label="Choose another file" icon={FolderOpen} onPress={onChooseFile} />
                <AppText variant="detail" color="muted" className="pt-1 text-center">
                    Your records have not changed. If this file was edited or damaged, try another export.
                </AppText>
            </EmptyState>
        </ScrollScreen>
    );
}
