import { COPING_CATEGORIES } from '@/domain/copingTool';
import { copingToolFormSchema } from '@/domain/copingToolForm';
import { STARTER_COPING_TOOLS } from '@/domain/starterCopingTools';

test.each(STARTER_COPING_TOOLS)('"$name" passes the form unchanged', (tool) => {
    expect(copingToolFormSchema.parse({ ...tool, favorite: false })).toMatchObject(tool);
});

test('names are unique, because a client’s copy is matched by name', () => {
    const names = new Set(STARTER_COPING_TOOLS.map((tool) => tool.name.toLowerCase()));

    expect(names.size).toBe(STARTER_COPING_TOOLS.length);
});

test('every category has a starter tool', () => {
    expect(new Set(STARTER_COPING_TOOLS.map((tool) => tool.category))).toEqual(new Set(COPING_CATEGORIES));
});
