import { useState } from 'react';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { useDebouncedValue } from './useDebouncedValue';
import { useStoredValue } from './useStoredValue';

const MAX_RECENT_SEARCH_COUNT = 8;
const recentSearchesSchema = z.array(z.string());

/** The state of a picker's search: either text or a category, and the history named `historyName`. */
export function useAssetSearch(historyName: string) {
  const [{ text, category }, setCriteria] = useState<{ text: string; category?: string }>({
    text: '',
  });
  // Not cleared on blur, which precedes the tap on a suggestion.
  const [isEditing, setIsEditing] = useState(false);
  const [recentSearches, updateRecentSearches] = useStoredValue(
    historyName,
    recentSearchesSchema,
    [],
  );
  const debouncedText = useDebouncedValue(text.trim());

  function recordSearch(searchText = text.trim()) {
    if (searchText !== '') {
      void updateRecentSearches(searches =>
        [...new Set([searchText, ...searches])].slice(0, MAX_RECENT_SEARCH_COUNT),
      );
    }
  }

  function finishEditing() {
    setIsEditing(false);
    Keyboard.dismiss();
  }

  return {
    text,
    category,
    /** The text to request, which trails typing. */
    q: text === '' ? '' : debouncedText,
    isEditing,
    recentSearches,
    recordSearch,
    startEditing: () => setIsEditing(true),
    clearHistory: () => updateRecentSearches(() => []),
    changeText(nextText: string) {
      setCriteria({ text: nextText });
      setIsEditing(true);
    },
    submitText(nextText: string) {
      setCriteria({ text: nextText });
      recordSearch(nextText.trim());
      finishEditing();
    },
    selectCategory(nextCategory: string | undefined) {
      setCriteria({ text: '', category: nextCategory });
      finishEditing();
    },
    /** Categories differ between tabs; the text carries over. */
    clearCategory: () => setCriteria({ text }),
  };
}

export type AssetSearch = ReturnType<typeof useAssetSearch>;
