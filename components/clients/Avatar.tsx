import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getInitials } from '@/domain/clientName';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { TINT_CLASSES, type Tone } from '../ui/tones';

const AVATAR_TONES: Tone[] = ['accent', 'violet', 'teal', 'rose', 'success', 'warning'];

function getAvatarTone(clientId: string): Tone {
    const checksum = [...clientId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
    return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'accent';
}

interface AvatarProps {
    clientId: string;
    displayName: string;
    isLarge?: boolean;
}

export function Avatar({ clientId, displayName, isLarge = false }: AvatarProps): ReactNode {
    const tone = getAvatarTone(clientId);
    const initials = getInitials(displayName);
    return (
        <View
            aria-hidden
            className={`items-center justify-center rounded-full ${isLarge ? 'min-h-16 min-w-16' : 'min-h-11 min-w-11'} ${TINT_CLASSES[tone]}`}
        >
            {initials ? (
                <AppText variant={isLarge ? 'title' : 'body'} weight="bold" color={tone}>
                    {initials}
                </AppText>
            ) : (
                <Icon icon={UserRound} color={tone} />
            )}
        </View>
    );
}
