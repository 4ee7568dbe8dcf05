import { useRef } from 'react';

/** Returns a function that runs an action unless an earlier one is still running, as after a double tap. */
export function useExclusiveAction(): (action: () => Promise<void>) => Promise<void> {
    const isRunningRef = useRef(false);
    return async (action) => {
        if (isRunningRef.current) {
            return;
        }
        isRunningRef.current = true;
        try {
            await action();
        } finally {
            isRunningRef.current = false;
        }
    };
}
