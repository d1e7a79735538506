import { parseWebUrl } from '@surimono/editor';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { TextField } from '@/components/common/TextField';
import { useUrlField } from './useUrlField';

/** Prompts for the URL of a new QR code. */
export function QrCodeForm({ onSubmit }: { onSubmit(url: string): void }) {
  const { t } = useTranslation();
  const { invalidMessage, ...fieldProps } = useUrlField();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const url = parseWebUrl(text);

  function submitUrl() {
    setIsSubmitted(true);
    if (url) {
      onSubmit(url);
    }
  }

  return (
    <>
      <TextField
        {...fieldProps}
        autoFocus
        value={text}
        error={isSubmitted && !url ? invalidMessage : undefined}
        onChangeText={setText}
        onSubmitEditing={submitUrl}
      />
      <Button variant="tonal" label={t('editor.qrCode.add')} onPress={submitUrl} />
    </>
  );
}
