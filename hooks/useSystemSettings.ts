import { useDependencies } from './useDependencies';
import { useToast } from './useToast';

interface SystemSettings {
    openAppSettings: () => void;
    /** Null on systems that have no exact-alarm setting. */
    openExactAlarmSettings: (() => void) | null;
}

/** Opens pages of the phone's settings app. Each action reports its own failure. */
export function useSystemSettings(): SystemSettings {
    const { links, reminders } = useDependencies();
    const { openExactAlarmSettings } = reminders;
    const showToast = useToast();

    function reportFailure(): void {
        showToast('Could not open settings. Find Evenstep in your phone’s Settings app.', { isError: true });
    }

    return {
        openAppSettings: () => void links.openAppSettings().catch(reportFailure),
        openExactAlarmSettings:
            openExactAlarmSettings && (() => void openExactAlarmSettings().catch(reportFailure)),
    };
}
