import { useState } from 'react';
import { z } from 'zod';
import { useStoredValue } from '@/hooks/useStoredValue';

const draftSchema = z.string();

/** The unsent text of a thread, which survives leaving the screen and restarting the app. */
export function useMessageDraft(threadUserId: string) {
  const [storedText, updateStoredText] = useStoredValue(
    `chatDraft/${threadUserId}`,
    draftSchema,
    '',
  );
  // The stored value changes asynchronously, which would interrupt an IME composition.
  const [typedText, setTypedText] = useState<string>();

  function setText(text: string) {
    setTypedText(text);
    void updateStoredText(() => text);
  }

  return [typedText ?? storedText, setText] as const;
}
