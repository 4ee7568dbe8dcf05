import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '@/hooks/useTextScale';
import { CardSegment } from '../ui/Card';
import { SectionHeading } from '../ui/SectionHeading';
import { FloatingButton } from './FloatingButton';
import { FooterBar } from './FooterBar';
import { flattenSections, type ListEntry, type ListSection } from './listSections';
import { ScreenIntro, type ScreenFrameProps } from './ScreenIntro';
import { useContentPadding } from './useContentPadding';

interface ListScreenProps<Item> extends ScreenFrameProps {
    /** Sections without items are skipped. */
    sections: ListSection<Item>[];
    getKey: (item: Item) => string;
    /** Rows are recycled, so they must keep no state of their own. */
    renderItem: (item: Item) => ReactElement;
    /** By default a section's rows share one card. Set it when each item draws its own. */
    hasSeparateCards?: boolean;
    /** Scrolls with the list. Children are spaced 12 points apart. */
    header?: ReactNode;
    /** Shown under the header when there are no items. */
    emptyState?: ReactElement;
    /** Stays under the list. At large text it follows the header. */
    footer?: ReactNode;
    onEndReached?: () => void;
}

/** The frame of a screen with an unbounded list. Only the visible rows are mounted. */
export function ListScreen<Item>({
    sections,
    getKey,
    renderItem,
    hasSeparateCards = false,
    header,
    emptyState,
    footer,
    onEndReached,
    ...frameProps
}: ListScreenProps<Item>): ReactNode {
    const isLargeText = useIsLargeText();
    const floatingAction = isLargeText ? undefined : frameProps.floatingAction;
    const padding = useContentPadding(floatingAction !== undefined);

    function renderEntry({ item: entry }: { item: ListEntry<Item> }): ReactElement {
        if (entry.type === 'heading') {
            return <SectionHeading title={entry.title} className="pb-2" />;
        }
        if (hasSeparateCards) {
            return <View className="pb-3">{renderItem(entry.item)}</View>;
        }
        return (
            <View className={entry.isLast ? 'pb-3' : undefined}>
                <CardSegment isFirst={entry.isFirst} isLast={entry.isLast}>
                    {renderItem(entry.item)}
                </CardSegment>
            </View>
        );
    }

    return (
        <View className="flex-1">
            <FlashList
                data={flattenSections(sections)}
                keyExtractor={(entry) =>
                    entry.type === 'heading' ? `heading:${entry.title}` : getKey(entry.item)
                }
                getItemType={(entry) => entry.type}
                renderItem={renderEntry}
                ListHeaderComponent={
                    <View className="gap-3 pt-1 pb-3">
                        <ScreenIntro {...frameProps} />
                        {header}
                        {isLargeText && footer}
                    </View>
                }
                ListEmptyComponent={emptyState}
                onEndReached={onEndReached}
                maintainVisibleContentPosition={{ disabled: true }}
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={padding}
            />
            {!isLargeText && footer && <FooterBar>{footer}</FooterBar>}
            {floatingAction && <FloatingButton {...floatingAction} />}
        </View>
    );
}
