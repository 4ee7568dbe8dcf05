import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatSectionCount } from '@/domain/clientSummary';
import { countPlanRecords, type ClientPlans } from '@/domain/createHandout';
import { PLAN_KIND_LABELS, PLAN_RECORD_TYPES, type PlanKind } from '@/domain/handout';
import { joinAccessibilityLabel } from '@/domain/text';
import { useIsLargeText } from '@/hooks/useTextScale';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/Card';
import { Checkbox } from '../ui/Checkbox';

interface PlanSelectorProps {
    plans: ClientPlans;
    availableKinds: PlanKind[];
    selectedKinds: PlanKind[];
    onChange: (selectedKinds: PlanKind[]) => void;
}

export function PlanSelector({
    plans,
    availableKinds,
    selectedKinds,
    onChange,
}: PlanSelectorProps): ReactNode {
    const isLargeText = useIsLargeText();

    function setSelected(planKind: PlanKind, isSelected: boolean): void {
        onChange(
            isSelected ? [...selectedKinds, planKind] : selectedKinds.filter((kind) => kind !== planKind),
        );
    }

    return (
        <RowGroup>
            {availableKinds.map((planKind) => {
                const countText = formatSectionCount(
                    PLAN_RECORD_TYPES[planKind],
                    countPlanRecords(plans, planKind),
                );
                return (
                    <View key={planKind} className="px-4">
                        <Checkbox
                            label={joinAccessibilityLabel([PLAN_KIND_LABELS[planKind], countText])}
                            isChecked={selectedKinds.includes(planKind)}
                            onChange={(isChecked) => setSelected(planKind, isChecked)}
                        >
                            <View
                                className={
                                    isLargeText
                                        ? undefined
                                        : 'flex-row flex-wrap items-center justify-between gap-x-2'
                                }
                            >
                                <AppText variant="headline">{PLAN_KIND_LABELS[planKind]}</AppText>
                                <AppText variant="detail" color="muted">
                                    {countText}
                                </AppText>
                            </View>
                        </Checkbox>
                    </View>
                );
            })}
        </RowGroup>
    );
}
