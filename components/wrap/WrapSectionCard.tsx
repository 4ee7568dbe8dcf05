import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount, formatNumber, joinAccessibilityLabel } from '@/domain/text';
import { WRAP_SECTION_LABELS, type WrapSection } from '@/domain/wrap';
import { WRAP_PROMPTS } from '@/domain/wrapPrompts';
import { useScrollIntoView } from '@/hooks/useScrollIntoView';
import { useIsLargeText } from '@/hooks/useTextScale';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Touchable } from '../ui/Touchable';
import { WRAP_SECTION_ICONS } from './sectionIcons';

interface WrapSectionCardProps {
    section: WrapSection;
    entryCount: number;
    isExpanded: boolean;
    onToggle: () => void;
    /** Mounted only while isExpanded. */
    children: ReactNode;
}

export function WrapSectionCard({
    section,
    entryCount,
    isExpanded,
    onToggle,
    children,
}: WrapSectionCardProps): ReactNode {
    const cardRef = useRef<View>(null);
    const scrollIntoView = useScrollIntoView();
    const isLargeText = useIsLargeText();
    const title = WRAP_SECTION_LABELS[section];
    const countLabel = formatCount(entryCount, 'entry', 'entries');

    return (
        <View ref={cardRef} collapsable={false}>
            <Card>
                <Touchable
                    label={joinAccessibilityLabel([title, countLabel])}
                    aria-expanded={isExpanded}
                    onPress={onToggle}
                    className={isLargeText ? 'gap-1 px-4 py-3' : 'flex-row items-center gap-3 px-4 py-2.5'}
                >
                    {!isLargeText && <IconTile {...WRAP_SECTION_ICONS[section]} />}
                    <AppText variant="headline" className={isLargeText ? undefined : 'flex-1'}>
                        {title}
                    </AppText>
                    <View className="flex-row items-center justify-between gap-3">
                        <AppText variant="detail" weight="medium" color="muted" className="shrink">
                            {isLargeText ? countLabel : formatNumber(entryCount)}
                        </AppText>
                        <Icon icon={isExpanded ? ChevronUp : ChevronDown} />
                    </View>
                </Touchable>
                {isExpanded && (
                    <>
                        {/* Its first layout follows the collapse of the previous section, which moves this card. */}
                        <View className="px-4 pb-1" onLayout={() => scrollIntoView?.(cardRef.current)}>
                            <AppText variant="detail" color="muted">
                                {WRAP_PROMPTS[section].question}
                            </AppText>
                        </View>
                        {children}
                    </>
                )}
            </Card>
        </View>
    );
}
