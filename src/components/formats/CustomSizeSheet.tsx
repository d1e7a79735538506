import { zodResolver } from '@hookform/resolvers/zod';
import {
  customSizeSchema,
  MAX_CUSTOM_SIDE_PX,
  MIN_CUSTOM_SIDE_PX,
  type CustomSize,
} from '@surimono/contracts/formats';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/common/FormTextField';
import { Sheet } from '@/components/common/Sheet';
import { spacing } from '@/theme';

interface CustomSizeSheetProps {
  visible: boolean;
  onSubmit(size: CustomSize): void;
  onClose(): void;
}

export function CustomSizeSheet({ onSubmit, ...sheetProps }: CustomSizeSheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(customSizeSchema),
    defaultValues: { width: '', height: '' },
  });
  const submitForm = handleSubmit(onSubmit);
  const range = { minimum: MIN_CUSTOM_SIDE_PX, maximum: MAX_CUSTOM_SIDE_PX };
  return (
    <Sheet
      {...sheetProps}
      title={t('browse.formats.customTitle')}
      footer={<Button label={t('browse.formats.create')} onPress={submitForm} />}
    >
      <View style={styles.fields}>
        {(['width', 'height'] as const).map(name => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`browse.formats.${name}`)}
            hint={t('browse.formats.customRange', range)}
            errorMessage={t('browse.formats.sizeError', range)}
            inputMode="numeric"
            containerStyle={styles.field}
            onSubmitEditing={() => submitForm()}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
});
