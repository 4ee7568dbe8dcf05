import type { Client } from './client';

/** The name to address the client by. */
export function getAddressName(client: Client): string {
    return client.preferredName ?? client.displayName;
}

/** The first letter or digit of the first and last word, or "" when displayName has none. */
export function getInitials(displayName: string): string {
    const initials = displayName.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
    return [initials[0], initials.length > 1 ? initials.at(-1) : ''].join('').toUpperCase();
}
