import type { HostInstance } from 'react-native';
import { create } from 'zustand';

interface DialogState {
    /** While above 0, the stack is hidden from assistive technology. */
    openDialogCount: number;
    /** Receives accessibility focus when the last dialog closes. */
    focusReturnTarget: HostInstance | null;
}

export const useDialogStore = create<DialogState>(() => ({ openDialogCount: 0, focusReturnTarget: null }));

export function changeOpenDialogCount(difference: 1 | -1): void {
    useDialogStore.setState((state) => ({ openDialogCount: state.openDialogCount + difference }));
}

/** Ignores controls that are pressed inside a dialog. */
export function recordPressedControl(control: HostInstance | null): void {
    if (useDialogStore.getState().openDialogCount === 0) {
        useDialogStore.setState({ focusReturnTarget: control });
    }
}
