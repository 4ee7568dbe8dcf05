import { createMultilineExcerpt } from '@/domain/text';

test('line breaks are kept and blank lines are removed', () => {
    expect(createMultilineExcerpt('Lena \r\n\r\n 88  Alder St\n', 100)).toBe('Lena\n88 Alder St');
});

test('lines past the sixth are replaced by an ellipsis', () => {
    expect(createMultilineExcerpt('1\n2\n3\n4\n5\n6\n7', 100)).toBe('1\n2\n3\n4\n5\n6…');
});

test('text past maxLength is truncated after a whole word', () => {
    expect(createMultilineExcerpt('Lena\n88 Alder Street', 15)).toBe('Lena\n88 Alder…');
});
