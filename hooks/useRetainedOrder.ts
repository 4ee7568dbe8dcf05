import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

interface RetainedOrder {
    /** Records the order of items until the screen loses focus. */
    retainOrder: (items: { id: string }[]) => void;
    /** Returns items in the recorded order or, when there is none, unchanged. */
    applyOrder: <Item extends { id: string }>(items: Item[]) => Item[];
}

/** Keeps each row at its index after a toggle changes its sort key, so that a second tap hits the same row. */
export function useRetainedOrder(): RetainedOrder {
    const [indexesById, setIndexesById] = useState<Map<string, number> | null>(null);
    useFocusEffect(useCallback(() => () => setIndexesById(null), []));

    const getIndex = (id: string): number => indexesById?.get(id) ?? 0;
    return {
        retainOrder: (items) => setIndexesById(new Map(items.map(({ id }, index) => [id, index]))),
        applyOrder: (items) => [...items].sort((first, second) => getIndex(first.id) - getIndex(second.id)),
    };
}
