import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { formatAgendaCard, type AgendaCardText } from '@/domain/agendaFormat';
import { useAgendaSummary } from '@/hooks/useAgenda';
import { useIsLargeText } from '@/hooks/useTextScale';
import { useDateFormatContext } from '@/hooks/useTime';
import { AppText } from '../ui/AppText';
import { joinClassNames } from '../ui/classNames';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const READ_ERROR_TEXT: AgendaCardText = {
    caption: 'Today',
    headline: 'Could not load this',
    detail: 'Open the agenda to try again',
};

function CardText({ caption, headline, detail }: AgendaCardText): ReactNode {
    return (
        <>
            <AppText variant="detail" color="agenda-muted">
                {caption}
            </AppText>
            <AppText variant="headline" weight="bold" color="agenda-foreground">
                {headline}
            </AppText>
            <AppText variant="detail" color="agenda-muted">
                {detail}
            </AppText>
        </>
    );
}

/** Memoized because the caseload re-renders on each keystroke of a search. */
export const AgendaCard = memo(function AgendaCard(): ReactNode {
    const navigation = useNavigation();
    const isLargeText = useIsLargeText();
    const dateFormatContext = useDateFormatContext();
    const { data: summary, isError } = useAgendaSummary();
    const text = isError ? READ_ERROR_TEXT : summary && formatAgendaCard(summary, dateFormatContext);
    const openAgenda = (): void => navigation.navigate('Agenda');

    return (
        // The whole card takes touches. Assistive technology gets its text and the button instead.
        <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={openAgenda}
            className={joinClassNames(
                'min-h-[104px] gap-2 rounded-card border border-outline bg-agenda p-4 active:opacity-80',
                !isLargeText && 'flex-row items-center',
            )}
        >
            <View accessible className="shrink grow gap-1">
                {text && <CardText {...text} />}
            </View>
            <Touchable label="Agenda" onPress={openAgenda} className="justify-center">
                <View className="flex-row items-center justify-center gap-1 rounded-full bg-agenda-foreground px-3 py-2.5">
                    <AppText variant="detail" weight="semibold" color="agenda" className="shrink">
                        Agenda
                    </AppText>
                    <Icon icon={ArrowRight} size={15} color="agenda" />
                </View>
            </Touchable>
        </Pressable>
    );
});
