import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { joinDetails } from '@/domain/text';
import type { NoteEditorState, NoteEditorStore } from '@/stores/noteEditorStore';
import { Banner } from '../feedback/Banner';
import { AppText } from '../ui/AppText';
import { Badge, type BadgeProps } from '../ui/Badge';
import { NOTE_STATE_BADGES } from './noteBadges';

const SAVED_BADGE: BadgeProps = { ...NOTE_STATE_BADGES.draft, label: joinDetails(['Draft', 'saved']) };
const FAILED_BADGE: BadgeProps = {
    label: joinDetails(['Draft', 'not saved']),
    icon: CircleAlert,
    tone: 'danger',
};

function selectBadge({ note, isStored, hasSaveFailed }: NoteEditorState): BadgeProps {
    if (hasSaveFailed) {
        return FAILED_BADGE;
    }
    return isStored && note.state === 'draft' ? SAVED_BADGE : NOTE_STATE_BADGES[note.state];
}

interface NoteStatusProps {
    store: NoteEditorStore;
    displayName: string;
    onRetry: () => void;
}

/** Says whose note this is and whether it is saved. */
export function NoteStatus({ store, displayName, onRetry }: NoteStatusProps): ReactNode {
    const badge = useStore(store, selectBadge);
    return (
        <>
            <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 px-1">
                <AppText variant="headline" className="max-w-full">
                    {displayName}
                </AppText>
                <Badge {...badge} />
            </View>
            {badge === FAILED_BADGE && (
                <Banner
                    tone="danger"
                    message="Your latest changes are only on this screen. Copy the note before you leave the app."
                    action={{ label: 'Try saving again', onPress: onRetry }}
                />
            )}
        </>
    );
}
