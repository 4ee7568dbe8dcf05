import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Merge from 'lucide-react-native/icons/merge';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { describeMerge, describeReplaceLosses } from '@/domain/backup/importText';
import { formatMergeConflict } from '@/domain/backup/mergeConflict';
import type { BackupReview } from '@/services/reviewBackup';
import { Banner } from '../feedback/Banner';
import { AppButton } from '../ui/AppButton';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { FactRow, type Fact } from './FactList';

interface ModeCardProps {
    review: BackupReview;
    onPress: () => void;
}

function ModeCard({ lines, children, ...fact }: Fact & { lines: string[]; children: ReactNode }): ReactNode {
    return (
        <Card className="pt-1">
            <FactRow {...fact} />
            <View className="gap-2 px-4 pb-4">
                {lines.map((line) => (
                    <AppText key={line}>{line}</AppText>
                ))}
                <View className="pt-1.5">{children}</View>
            </View>
        </Card>
    );
}

export function MergeCard({ review: { merge, isPhoneEmpty }, onPress }: ModeCardProps): ReactNode {
    return (
        <ModeCard
            icon={Merge}
            tone="accent"
            title="Combine both"
            detail="Nothing is deleted, the newer version of a record is kept, and your settings stay."
            lines={'cause' in merge ? [] : describeMerge(merge)}
        >
            {'cause' in merge ? (
                <Banner
                    tone="warning"
                    message={`This backup cannot be merged. ${formatMergeConflict(merge)}`}
                />
            ) : (
                <AppButton label="Merge" variant={isPhoneEmpty ? 'secondary' : 'primary'} onPress={onPress} />
            )}
        </ModeCard>
    );
}

export function ReplaceCard({ review: { replace, isPhoneEmpty }, onPress }: ModeCardProps): ReactNode {
    const losses = describeReplaceLosses(replace);
    const losslessVariant = isPhoneEmpty ? 'primary' : 'secondary';
    const losslessLine = isPhoneEmpty
        ? 'This phone has no records, so nothing will be removed.'
        : 'Every record on this phone is in the backup, so nothing will be removed.';
    return (
        <ModeCard
            icon={ArrowRightLeft}
            tone={losses.length > 0 ? 'danger' : 'accent'}
            title="Use only the backup"
            detail="Its records and settings take the place of those on this phone."
            lines={losses.length > 0 ? losses : [losslessLine]}
        >
            <AppButton
                label="Replace"
                variant={losses.length > 0 ? 'dangerSoft' : losslessVariant}
                onPress={onPress}
            />
        </ModeCard>
    );
}
