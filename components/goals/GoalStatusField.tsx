import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState, type ReactNode } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { GOAL_STATUS_LABELS, GOAL_STATUSES, SMART_FIELDS, type GoalStatus } from '@/domain/goal';
import {
    formatActivationIssues,
    formatFieldIssue,
    listActivationIssues,
    type ActivationContext,
    type GoalFormValues,
} from '@/domain/goalForm';
import { useAnnounce } from '@/hooks/useAnnounce';
import { Banner } from '../feedback/Banner';
import { SegmentedControl } from '../ui/SegmentedControl';

interface GoalStatusFieldProps {
    form: UseFormReturn<GoalFormValues>;
    context: ActivationContext;
}

/** Follows the form's values after status "active" was refused, until the status changes. */
function ActivationBanner({ form, context }: GoalStatusFieldProps): ReactNode {
    const { control, watch, clearErrors } = form;
    const issues = listActivationIssues(useWatch({ control }), context);

    // Before the first submit, the form does not revalidate a field when it changes.
    useEffect(
        () => watch((_values, { name }) => name && clearErrors(name)).unsubscribe,
        [watch, clearErrors],
    );

    return issues.length > 0 ? (
        <Banner tone="danger" message={formatActivationIssues(issues)} />
    ) : (
        <Banner tone="success" icon={CircleCheck} message="This goal is ready. Choose Active to start it." />
    );
}

export function GoalStatusField({ form, context }: GoalStatusFieldProps): ReactNode {
    const announce = useAnnounce();
    const { value, onChange } = useController({ control: form.control, name: 'status' }).field;
    const [statusAtRefusal, setStatusAtRefusal] = useState<GoalStatus | null>(null);

    function selectStatus(status: GoalStatus): void {
        const issues = status === 'active' ? listActivationIssues(form.getValues(), context) : [];
        setStatusAtRefusal(issues.length > 0 ? value : null);
        form.clearErrors([...SMART_FIELDS]);
        if (issues.length === 0) {
            onChange(status);
            return;
        }
        issues.forEach((issue) => form.setError(issue.field, { message: formatFieldIssue(issue) }));
        announce(formatActivationIssues(issues));
    }

    return (
        <>
            <SegmentedControl
                label="Goal status"
                options={GOAL_STATUSES}
                optionLabels={GOAL_STATUS_LABELS}
                value={value}
                onChange={selectStatus}
            />
            {statusAtRefusal === value && <ActivationBanner form={form} context={context} />}
        </>
    );
}
