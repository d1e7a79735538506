import { TagsInput, type TagsInputProps } from '@mantine/core';
import { useLocale } from '../../hooks/useLocale';

const SEPARATORS = [',', '、', '，'];

export function TermsInput(props: TagsInputProps) {
  const { t } = useLocale();
  return (
    <TagsInput
      splitChars={SEPARATORS}
      dropdownOpened={false}
      placeholder={t('common.termsPlaceholder')}
      {...props}
    />
  );
}
