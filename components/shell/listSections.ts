export interface ListSection<Item> {
    title?: string;
    items: Item[];
}

export type ListEntry<Item> =
    { type: 'heading'; title: string } | { type: 'item'; item: Item; isFirst: boolean; isLast: boolean };

export function flattenSections<Item>(sections: ListSection<Item>[]): ListEntry<Item>[] {
    return sections.flatMap(({ title, items }): ListEntry<Item>[] => {
        const entries = items.map((item, index) => ({
            type: 'item' as const,
            item,
            isFirst: index === 0,
            isLast: index === items.length - 1,
        }));
        return title && items.length > 0 ? [{ type: 'heading', title }, ...entries] : entries;
    });
}

/** Groups items under the title that getTitle returns, in order of first appearance. */
export function groupIntoSections<Item>(
    items: Item[],
    getTitle: (item: Item) => string,
): ListSection<Item>[] {
    const sectionsByTitle = new Map<string, ListSection<Item>>();
    for (const item of items) {
        const title = getTitle(item);
        const section = sectionsByTitle.get(title) ?? { title, items: [] };
        section.items.push(item);
        sectionsByTitle.set(title, section);
    }
    return [...sectionsByTitle.values()];
}
