import type { JapaneseLine } from '@tabimikan/core';
import { useStore } from 'zustand';
import { useRuntime } from '../runtime.context';

export function useBookmark(line: JapaneseLine): { isBookmarked: boolean; onToggle(): void } {
  const { bookmarks } = useRuntime();
  const isBookmarked = useStore(bookmarks, ({ lines }) => lines.some(({ ja }) => ja === line.ja));
  return { isBookmarked, onToggle: () => bookmarks.toggleBookmark(line) };
}
