import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import {
  createThemedStyles,
  radii,
  spacing,
  textVariants,
  TOUCH_TARGET_SIZE,
  useTheme,
} from '@/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  value: string;
  /** Also the field's accessibility label. */
  placeholder: string;
  style?: StyleProp<ViewStyle>;
  onChangeText(text: string): void;
}

export function SearchField({ style, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Icon icon={Search} tone="muted" size={18} />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accentFill}
        {...inputProps}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          iconSize={18}
          tone="muted"
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md + 2,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceControl,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.sm,
    paddingVertical: 0,
    fontSize: textVariants.body.fontSize,
    color: colors.textPrimary,
  },
}));
