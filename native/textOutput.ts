import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import type { Clipboard, ShareSheet } from '@/types/device';

export const nativeClipboard: Clipboard = {
    async setText(text) {
        await setStringAsync(text);
    },
};

export const nativeShareSheet: ShareSheet = {
    async shareText(text) {
        await Share.share({ message: text });
    },
};
