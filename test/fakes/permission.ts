import type { Permission } from '@/types/reminders';

export interface FakePermission {
    /** 'undetermined' is the state before the system prompt has been answered. */
    status: Permission | 'undetermined';
    promptResponse: Permission;
    promptCount: number;
    get: () => Promise<Permission>;
    request: () => Promise<Permission>;
}

export function createFakePermission(): FakePermission {
    const permission: FakePermission = {
        status: 'granted',
        promptResponse: 'granted',
        promptCount: 0,
        get: () => Promise.resolve(permission.status === 'granted' ? 'granted' : 'denied'),
        request() {
            if (permission.status === 'undetermined') {
                permission.promptCount++;
                permission.status = permission.promptResponse;
            }
            return permission.get();
        },
    };
    return permission;
}
