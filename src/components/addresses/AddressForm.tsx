import {
  MAX_ADDRESS_LINE_LENGTH,
  MAX_RECIPIENT_NAME_LENGTH,
  type Address,
  type SavedAddress,
} from '@surimono/contracts/addresses';
import { PREFECTURES, ROMANIZED_PREFECTURE_NAMES } from '@surimono/contracts/prefectures';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { FieldFrame } from '@/components/common/FieldFrame';
import { FormTextField } from '@/components/common/FormTextField';
import { SelectField } from '@/components/common/SelectField';
import { useAddressForm } from '@/hooks/useAddressForm';
import { useLocale } from '@/i18n/useLocale';
import { useSaveAddressMutation } from '@/queries/addresses';
import { spacing } from '@/theme';
import { DiscardGuard } from './DiscardGuard';

interface AddressFormProps {
  /** Omit to add an address. */
  address?: SavedAddress;
  submitLabel: string;
  onSaved(address: Address): void;
  onCancel?(): void;
}

export function AddressForm({ address, submitLabel, onSaved, onCancel }: AddressFormProps) {
  const { t } = useTranslation();
  const { selectText } = useLocale();
  const [id] = useState(() => address?.id ?? createUuid());
  const saveAddress = useSaveAddressMutation();
  const { form, lookUpPostalCode, fillArea, candidateAreas, hasLookupFailed } =
    useAddressForm(address);
  const { control, formState, handleSubmit, setFocus } = form;

  const submitAddress = handleSubmit(values =>
    saveAddress.mutate({ ...values, id }, { onSuccess: () => onSaved(values) }),
  );

  return (
    <View style={styles.form}>
      <FormTextField
        control={control}
        name="name"
        label={t('commerce.address.name')}
        errorMessage={t('commerce.address.nameError', { maximum: MAX_RECIPIENT_NAME_LENGTH })}
        autoComplete="name"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('postalCode')}
      />
      <FormTextField
        control={control}
        name="postalCode"
        label={t('commerce.address.postalCode')}
        hint={t(
          hasLookupFailed
            ? 'commerce.address.postalCodeUnknown'
            : 'commerce.address.postalCodeHint',
        )}
        errorMessage={t('commerce.address.postalCodeError')}
        autoComplete="postal-code"
        inputMode="numeric"
        onChangeText={lookUpPostalCode}
      />
      {candidateAreas.length > 0 && (
        <FieldFrame label={t('commerce.address.chooseTown')}>
          <View style={styles.towns}>
            {candidateAreas.map((area, index) => (
              <Chip key={index} label={area.city + area.town} onPress={() => fillArea(area)} />
            ))}
          </View>
        </FieldFrame>
      )}
      <Controller
        control={control}
        name="prefecture"
        render={({ field, fieldState }) => (
          <SelectField
            label={t('commerce.address.prefecture')}
            options={PREFECTURES.map(prefecture => ({
              value: prefecture,
              label: selectText(
                `${ROMANIZED_PREFECTURE_NAMES[prefecture]} (${prefecture})`,
                prefecture,
              ),
            }))}
            value={field.value}
            error={fieldState.error && t('commerce.address.prefectureError')}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="line1"
        label={t('commerce.address.line1')}
        errorMessage={t('commerce.address.line1Error', { maximum: MAX_ADDRESS_LINE_LENGTH })}
        autoComplete="address-line1"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('line2')}
      />
      <FormTextField
        control={control}
        name="line2"
        label={t('commerce.address.line2')}
        errorMessage={t('commerce.address.line2Error', { maximum: MAX_ADDRESS_LINE_LENGTH })}
        autoComplete="address-line2"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('commerce.address.phone')}
        errorMessage={t('commerce.address.phoneError')}
        autoComplete="tel"
        inputMode="tel"
        returnKeyType="done"
        onSubmitEditing={() => submitAddress()}
      />
      <Button
        label={submitLabel}
        loading={saveAddress.isPending}
        onPress={submitAddress}
        style={styles.submit}
      />
      {onCancel && <Button variant="tonal" label={t('common.cancel')} onPress={onCancel} />}
      <DiscardGuard hasChanges={Object.keys(formState.dirtyFields).length > 0} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  towns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  submit: { marginTop: spacing.xs },
});
