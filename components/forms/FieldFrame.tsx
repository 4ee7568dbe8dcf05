import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import type { RefCallBack } from 'react-hook-form';
import { View } from 'react-native';
import { useScrollIntoView } from '@/hooks/useScrollIntoView';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

function FieldError({ message }: { message: string }): ReactNode {
    return (
        <View className="flex-row items-center gap-1.5">
            <Icon icon={CircleAlert} size={15} color="danger" />
            <AppText variant="detail" color="danger" className="flex-1">
                {message}
            </AppText>
        </View>
    );
}

interface FieldFrameProps {
    label?: string;
    hint?: string;
    errorMessage?: string;
    /** react-hook-form's `field.ref`. The form calls focus on its first invalid field, which scrolls it into view. */
    fieldRef?: RefCallBack;
    children: ReactNode;
}

/** A field's visible label, hint and error around its control. */
export function FieldFrame({ label, hint, errorMessage, fieldRef, children }: FieldFrameProps): ReactNode {
    const frameRef = useRef<View>(null);
    const scrollIntoView = useScrollIntoView();
    useImperativeHandle(fieldRef, () => ({ focus: () => scrollIntoView?.(frameRef.current) }), [
        scrollIntoView,
    ]);

    return (
        <View ref={frameRef} collapsable={false} className="gap-1.5">
            {label && (
                <View className="gap-0.5">
                    <AppText weight="semibold">{label}</AppText>
                    {hint && (
                        <AppText variant="detail" color="muted">
                            {hint}
                        </AppText>
                    )}
                </View>
            )}
            {children}
            {errorMessage && <FieldError message={errorMessage} />}
        </View>
    );
}
