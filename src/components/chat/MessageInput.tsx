import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, TextInput, View } from 'react-native';
import { createThemedStyles, spacing, textVariants, TOUCH_TARGET_SIZE, useTheme } from '@/theme';

const MAX_LINE_COUNT = 5;
const { fontSize, lineHeight } = textVariants.body;

/** A text input that grows with its text. An invisible copy of the text sets its height. */
export function MessageInput(inputProps: { value: string; onChangeText(text: string): void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <Text aria-hidden numberOfLines={MAX_LINE_COUNT} style={[styles.text, styles.sizer]}>
        {`${inputProps.value}\u200B`}
      </Text>
      <TextInput
        multiline
        aria-label={t('chat.message')}
        placeholder={t('chat.message')}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accentFill}
        textAlignVertical="top"
        style={[StyleSheet.absoluteFill, styles.text]}
        {...inputProps}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: { flex: 1, borderRadius: TOUCH_TARGET_SIZE / 2, backgroundColor: colors.surfaceControl },
  text: {
    paddingHorizontal: spacing.lg,
    paddingVertical: (TOUCH_TARGET_SIZE - lineHeight) / 2,
    fontSize,
    lineHeight,
    color: colors.textPrimary,
  },
  sizer: { opacity: 0 },
}));
