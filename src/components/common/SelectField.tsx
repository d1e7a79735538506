import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import {
  CONTROL_HEIGHT,
  createThemedStyles,
  getToneTint,
  radii,
  spacing,
  textVariants,
  useTheme,
} from '@/theme';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface SelectOption<Value extends string> {
  value: Value;
  label: string;
  leading?: ReactElement;
}

interface SelectFieldProps<Value extends string> extends FieldFrameProps {
  options: SelectOption<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...frameProps
}: SelectFieldProps<Value>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const dropdownRef = useRef<IDropdownRef>(null!);
  const findOption = (optionValue: Value | null | undefined) =>
    options.find(option => option.value === optionValue);
  const selectedOption = findOption(value);
  return (
    <FieldFrame {...frameProps}>
      <View>
        <Dropdown
          ref={dropdownRef}
          // Dropdown deep-compares its items, so they must not hold React elements.
          data={options.map(option => ({ value: option.value, label: option.label }))}
          value={value}
          labelField="label"
          valueField="value"
          placeholder={t('common.select')}
          autoScroll={false}
          inverted={false}
          maxHeight={312}
          activeColor={getToneTint(colors, 'accent')}
          style={[styles.box, Boolean(frameProps.error) && styles.invalid]}
          containerStyle={styles.list}
          placeholderStyle={[styles.value, styles.placeholder]}
          selectedTextStyle={styles.value}
          selectedTextProps={{ numberOfLines: 1 }}
          renderLeftIcon={() =>
            selectedOption?.leading ? (
              <View style={styles.leading}>{selectedOption.leading}</View>
            ) : null
          }
          renderRightIcon={() => <Icon icon={ChevronDown} tone="muted" />}
          renderItem={(option: SelectOption<Value>, isSelected) => (
            <View style={styles.option}>
              {findOption(option.value)?.leading}
              <ThemedText tone={isSelected ? 'accent' : 'primary'} style={styles.optionLabel}>
                {option.label}
              </ThemedText>
              {isSelected ? <Icon icon={Check} tone="accent" size={18} /> : null}
            </View>
          )}
          onChange={(option: SelectOption<Value>) => onChange(option.value)}
        />
        {/* Dropdown's own trigger has no role, so this one covers it. */}
        <Touchable
          aria-label={`${frameProps.label}: ${selectedOption?.label ?? t('common.select')}`}
          onPress={() => {
            Keyboard.dismiss();
            dropdownRef.current.open();
          }}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.surfaceControl,
    backgroundColor: colors.surfaceControl,
  },
  invalid: { borderColor: colors.dangerText },
  list: {
    overflow: 'hidden',
    borderRadius: radii.control,
    borderColor: colors.surfaceControl,
    backgroundColor: colors.surfaceCard,
  },
  value: { fontSize: textVariants.body.fontSize, color: colors.textPrimary },
  placeholder: { color: colors.textMuted },
  leading: { marginRight: spacing.sm },
  option: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  optionLabel: { flex: 1 },
}));
