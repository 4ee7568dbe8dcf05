import { useState, type ReactNode } from 'react';
import type { WrapEntry, WrapSection } from '@/domain/wrap';
import { getPage, getStartIndexContaining } from '@/domain/wrapPages';
import { WRAP_PROMPTS } from '@/domain/wrapPrompts';
import { useWrapEntryActions } from '@/hooks/useWrapEntryActions';
import type { WrapEntryEditor } from '@/hooks/useWrapEntryEditor';
import { AddRow } from '../ui/AddRow';
import { SortableEntryList, type AnimatedScrollViewRef } from './SortableEntryList';
import { WrapEntryForm } from './WrapEntryForm';
import { WrapEntryPager } from './WrapEntryPager';
import { WrapEntryRow } from './WrapEntryRow';

interface WrapSectionEntriesProps {
    section: WrapSection;
    entries: WrapEntry[];
    editor: WrapEntryEditor;
    scrollViewRef: AnimatedScrollViewRef;
}

export function WrapSectionEntries({
    section,
    entries,
    editor,
    scrollViewRef,
}: WrapSectionEntriesProps): ReactNode {
    const [selectedEntryId, setSelectedEntryId] = useState<string | null>(null);
    // Infinity keeps the last page shown while entries are added.
    const [startIndex, setStartIndex] = useState(0);
    const { moveEntry, deleteEntry, failedMoveCount } = useWrapEntryActions(entries.length, (entryIndex) =>
        setStartIndex((currentIndex) => getStartIndexContaining(currentIndex, entryIndex)),
    );
    const { editedEntry } = editor;
    const page = getPage(
        editedEntry ? getStartIndexContaining(startIndex, entries.indexOf(editedEntry)) : startIndex,
        entries.length,
    );

    async function startAdding(): Promise<void> {
        if (await editor.startAdding(section)) {
            setSelectedEntryId(null);
            setStartIndex(Infinity);
        }
    }

    async function startEditing(entry: WrapEntry): Promise<void> {
        if (await editor.startEditing(entry)) {
            setSelectedEntryId(null);
        }
    }

    function renderRow(entry: WrapEntry, indexInPage: number): ReactNode {
        if (entry === editedEntry) {
            return <WrapEntryForm editor={editor} label="Entry" />;
        }
        const index = page.startIndex + indexInPage;
        const isSelected = entry.id === selectedEntryId;
        return (
            <WrapEntryRow
                text={entry.text}
                index={index}
                entryCount={entries.length}
                isSelected={isSelected}
                onPress={() => setSelectedEntryId(isSelected ? null : entry.id)}
                onEdit={() => void startEditing(entry)}
                onMove={(targetIndex) => moveEntry(entry, targetIndex)}
                onDelete={() => deleteEntry(entry, index)}
            />
        );
    }

    return (
        <>
            {!editedEntry && <WrapEntryPager page={page} onChange={setStartIndex} />}
            {entries.length > 0 && (
                <SortableEntryList
                    // The list keeps the dropped order itself, so it is remounted when that order was not saved.
                    key={failedMoveCount}
                    entries={entries.slice(page.startIndex, page.endIndex)}
                    scrollViewRef={scrollViewRef}
                    renderRow={renderRow}
                    onDrop={(entry, indexInPage) => moveEntry(entry, page.startIndex + indexInPage)}
                />
            )}
            {editor.isAdding ? (
                <WrapEntryForm
                    editor={editor}
                    label="New entry"
                    starters={WRAP_PROMPTS[section].starters}
                    // Each added entry pushes the field down, toward the keyboard.
                    onLayout={() => scrollViewRef.current?.assureFocusedInputVisible()}
                />
            ) : (
                <AddRow label="Add entry" className="gap-2 px-4" onPress={() => void startAdding()} />
            )}
        </>
    );
}
