import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useLockStore } from '@/stores/lockStore';

interface PickerState {
    isOpen: boolean;
    openPicker: () => void;
    closePicker: () => void;
}

/** A picker closes when the app locks, because a native one would stay above the lock screen. */
export function usePickerState(): PickerState {
    const [isOpen, setIsOpen] = useState(false);

    useEffect(() => useLockStore.subscribe(({ isLocked }) => isLocked && setIsOpen(false)), []);

    return {
        isOpen,
        openPicker: () => {
            Keyboard.dismiss();
            setIsOpen(true);
        },
        closePicker: () => setIsOpen(false),
    };
}
