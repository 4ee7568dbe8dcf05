import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** An opaque layer over the app. On iOS it joins the window itself, to also cover an open share or print sheet. */
export function PrivacyCover({ children }: { children: ReactNode }): ReactNode {
    const cover = <View className="absolute inset-0 bg-background">{children}</View>;
    return Platform.OS === 'ios' ? (
        <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{cover}</FullWindowOverlay>
    ) : (
        cover
    );
}
