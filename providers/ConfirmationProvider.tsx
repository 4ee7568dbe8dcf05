import { useMemo, useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { ChoiceDialog } from '@/components/feedback/ChoiceDialog';
import { ConfirmationContext, type ChoiceRequest, type Confirmation } from '@/hooks/useConfirmation';

export function ConfirmationProvider({ children }: { children: ReactNode }): ReactNode {
    const [request, setRequest] = useState<ChoiceRequest | null>(null);
    const resolveRef = useRef<((value: string | null) => void) | null>(null);

    const confirmation = useMemo<Confirmation>(() => {
        async function requestChoice<Value extends string>(
            choiceRequest: ChoiceRequest<Value>,
        ): Promise<Value | null> {
            if (resolveRef.current) {
                return null;
            }
            Keyboard.dismiss();
            setRequest(choiceRequest);
            const chosenValue = await new Promise<string | null>((resolve) => (resolveRef.current = resolve));
            return choiceRequest.choices.find((choice) => choice.value === chosenValue)?.value ?? null;
        }

        return {
            requestChoice,
            requestConfirmation: async ({ confirmLabel, isDestructive, ...texts }) => {
                const variant = isDestructive ? 'danger' : 'primary';
                return (
                    (await requestChoice({
                        ...texts,
                        choices: [{ value: 'confirm', label: confirmLabel, variant }],
                    })) !== null
                );
            },
        };
    }, []);

    function closeDialog(value: string | null): void {
        resolveRef.current?.(value);
        resolveRef.current = null;
        setRequest(null);
    }

    return (
        <ConfirmationContext value={confirmation}>
            {children}
            {request && <ChoiceDialog key={request.title} request={request} onClose={closeDialog} />}
        </ConfirmationContext>
    );
}
