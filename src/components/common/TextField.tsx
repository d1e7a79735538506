import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import {
  CONTROL_HEIGHT,
  createThemedStyles,
  radii,
  spacing,
  textVariants,
  useTheme,
} from '@/theme';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

export interface TextFieldProps extends TextInputProps, FieldFrameProps {
  ref?: Ref<TextInput>;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  containerStyle,
  trailing,
  style,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error} containerStyle={containerStyle}>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accentFill}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, style]}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.surfaceControl,
    backgroundColor: colors.surfaceControl,
  },
  focused: { borderColor: colors.textPrimary },
  invalid: { borderColor: colors.dangerText },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    fontSize: textVariants.body.fontSize,
    color: colors.textPrimary,
  },
}));
