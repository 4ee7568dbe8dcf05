import { useEffect, type ReactNode } from 'react';
import type { ImportMode } from '@/domain/backup/importPlan';
import { useAnnounce } from '@/hooks/useAnnounce';
import type { BackupReview } from '@/services/reviewBackup';
import { Banner } from '../feedback/Banner';
import { ScrollScreen } from '../shell/ScrollScreen';
import { AppButton } from '../ui/AppButton';
import { AppText } from '../ui/AppText';
import { SectionHeading } from '../ui/SectionHeading';
import { BackupFileCard } from './BackupFileCard';
import { MergeCard, ReplaceCard } from './ImportModeCards';

interface ImportReviewProps {
    review: BackupReview;
    errorMessage?: string;
    onImport: (mode: ImportMode) => void;
    onChooseFile: () => void;
}

export function ImportReview({ review, errorMessage, onImport, onChooseFile }: ImportReviewProps): ReactNode {
    const announce = useAnnounce();
    useEffect(
        () => announce(errorMessage ?? 'The backup is ready. Choose Replace or Merge.'),
        [announce, errorMessage],
    );

    const replaceCard = <ReplaceCard review={review} onPress={() => onImport('replace')} />;
    return (
        <ScrollScreen>
            {errorMessage && <Banner tone="danger" message={errorMessage} />}
            <BackupFileCard backup={review.backup} fileName={review.fileName} />
            <SectionHeading title="Replace or merge?" />
            {review.isPhoneEmpty && replaceCard}
            <MergeCard review={review} onPress={() => onImport('merge')} />
            {!review.isPhoneEmpty && replaceCard}
            <AppText variant="detail" color="muted" className="px-1">
                Importing adds no events to your calendar.
            </AppText>
            <AppButton label="Choose another file" variant="plain" onPress={onChooseFile} />
        </ScrollScreen>
    );
}
