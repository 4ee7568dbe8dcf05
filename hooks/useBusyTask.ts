import { useEffect, useState } from 'react';

interface BusyTask {
    /** The message of the running task, or null. */
    busyMessage: string | null;
    /** Starts task after a frame with busyMessage has been drawn, because task blocks the JavaScript thread. */
    runBusyTask: <Result>(message: string, task: () => Promise<Result> | Result) => Promise<Result>;
}

export function useBusyTask(): BusyTask {
    const [runningTask, setRunningTask] = useState<{ message: string; start: () => void } | null>(null);

    useEffect(() => {
        if (runningTask) {
            // The first callback runs before the frame is drawn, and the second after it.
            requestAnimationFrame(() => requestAnimationFrame(() => runningTask.start()));
        }
    }, [runningTask]);

    return {
        busyMessage: runningTask?.message ?? null,
        runBusyTask: (message, task) =>
            new Promise<void>((start) => setRunningTask({ message, start }))
                .then(task)
                .finally(() => setRunningTask(null)),
    };
}
