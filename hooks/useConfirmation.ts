import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface Choice<Value extends string = string> {
    value: Value;
    label: string;
    variant?: 'primary' | 'secondary' | 'danger' | 'dangerSoft';
}

export interface ChoiceRequest<Value extends string = string> {
    title: string;
    message?: string;
    choices: Choice<Value>[];
    /** Defaults to "Cancel". With no choices and a label such as "OK", the dialog is a notice. */
    cancelLabel?: string;
}

interface ConfirmationRequest extends Omit<ChoiceRequest, 'choices'> {
    confirmLabel: string;
    isDestructive?: boolean;
}

export interface Confirmation {
    /** Resolves null when the dialog is dismissed, or when another one is already open. */
    requestChoice: <Value extends string>(request: ChoiceRequest<Value>) => Promise<Value | null>;
    requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
}

export const ConfirmationContext = createContext<Confirmation | null>(null);

export function useConfirmation(): Confirmation {
    return useRequiredContext(ConfirmationContext, 'ConfirmationContext');
}
