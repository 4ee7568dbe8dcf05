import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatPageRange, getPage, WRAP_PAGE_SIZE, type Page } from '@/domain/wrapPages';
import { useAnnounce } from '@/hooks/useAnnounce';
import { AppText } from '../ui/AppText';
import { Toolbar } from './Toolbar';

interface WrapEntryPagerProps {
    page: Page;
    onChange: (startIndex: number) => void;
}

export function WrapEntryPager({ page, onChange }: WrapEntryPagerProps): ReactNode {
    const announce = useAnnounce();
    const { startIndex, endIndex, entryCount } = page;
    const isFirstPage = startIndex === 0;
    const isLastPage = endIndex === entryCount;

    function showPage(requestedStartIndex: number): void {
        onChange(requestedStartIndex);
        announce(formatPageRange(getPage(requestedStartIndex, entryCount)));
    }

    if (isFirstPage && isLastPage) {
        return null;
    }
    return (
        <View className="gap-2 pt-2">
            <AppText variant="detail" weight="semibold" className="px-4">
                {formatPageRange(page)}
            </AppText>
            <Toolbar
                actions={[
                    {
                        label: 'First',
                        icon: ChevronsLeft,
                        isDisabled: isFirstPage,
                        onPress: () => showPage(0),
                    },
                    {
                        label: 'Previous',
                        icon: ChevronLeft,
                        isDisabled: isFirstPage,
                        onPress: () => showPage(startIndex - WRAP_PAGE_SIZE),
                    },
                    {
                        label: 'Next',
                        icon: ChevronRight,
                        isDisabled: isLastPage,
                        onPress: () => showPage(endIndex),
                    },
                    {
                        label: 'Last',
                        icon: ChevronsRight,
                        isDisabled: isLastPage,
                        onPress: () => showPage(entryCount - WRAP_PAGE_SIZE),
                    },
                ]}
            />
        </View>
    );
}
