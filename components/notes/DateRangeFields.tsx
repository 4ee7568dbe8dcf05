import type { ReactNode } from 'react';
import { changeRangeBound, type DateRange } from '@/domain/noteLog';
import { DateTimeInput } from '../forms/DateTimeInput';
import { FieldFrame } from '../forms/FieldFrame';

const BOUNDS = [
    { bound: 'startDate', label: 'From' },
    { bound: 'endDate', label: 'To' },
] as const;

interface DateRangeFieldsProps {
    range: DateRange;
    onChange: (range: DateRange) => void;
}

export function DateRangeFields({ range, onChange }: DateRangeFieldsProps): ReactNode {
    return BOUNDS.map(({ bound, label }) => (
        <FieldFrame key={bound} label={label}>
            <DateTimeInput
                mode="date"
                label={label}
                value={range[bound]}
                onChange={(date) => onChange(changeRangeBound(range, bound, date))}
            />
        </FieldFrame>
    ));
}
