import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { MAX_SEARCH_QUERY_LENGTH } from '@surimono/contracts/search';
import { Search } from 'lucide-react';
import { useState } from 'react';

const DEBOUNCE_MS = 250;

interface SearchFieldProps {
  label: string;
  value: string;
  onSearch(text: string): void;
}

export function SearchField({ label, value, onSearch }: SearchFieldProps) {
  // While the field has focus it shows its own text, so that a late `value` cannot disturb an IME.
  const [typedText, setTypedText] = useState<string>();
  const scheduleSearch = useDebouncedCallback(onSearch, DEBOUNCE_MS);
  return (
    <TextInput
      type="search"
      aria-label={label}
      placeholder={label}
      radius={999}
      w={300}
      maxLength={MAX_SEARCH_QUERY_LENGTH}
      leftSection={<Search size={16} />}
      value={typedText ?? value}
      onChange={({ currentTarget }) => {
        setTypedText(currentTarget.value);
        scheduleSearch(currentTarget.value);
      }}
      onBlur={() => {
        scheduleSearch.flush();
        setTypedText(undefined);
      }}
    />
  );
}
