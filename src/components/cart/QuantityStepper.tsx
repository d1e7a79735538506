import { createIntegerInputSchema } from '@surimono/contracts/inputNormalization';
import { MAX_QUANTITY, MIN_QUANTITY } from '@surimono/contracts/pricing';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { createThemedStyles, radii, textVariants, TOUCH_TARGET_SIZE, useTheme } from '@/theme';

interface QuantityStepperProps {
  /** Names the goods for screen readers. */
  goodsLabel: string;
  value: number | null;
  minimum?: number;
  disabled?: boolean;
  /** Receives null while the typed text is not a valid quantity. That text stays until corrected. */
  onChange(quantity: number | null): void;
}

export function QuantityStepper({
  goodsLabel,
  value,
  minimum = MIN_QUANTITY,
  disabled,
  onChange,
}: QuantityStepperProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [typedText, setTypedText] = useState<string | null>(null);
  const quantity = value ?? minimum;
  const parseQuantity = (text: string) =>
    createIntegerInputSchema(minimum, MAX_QUANTITY).safeParse(text).data ?? null;
  const isInvalid = typedText !== null && parseQuantity(typedText) === null;

  function setQuantity(nextQuantity: number) {
    setTypedText(null);
    onChange(nextQuantity);
  }

  function finishTyping() {
    if (typedText === '') {
      setQuantity(quantity);
    } else if (!isInvalid) {
      setTypedText(null);
    }
  }

  return (
    <View style={[styles.stepper, isInvalid && styles.invalid]}>
      <IconButton
        icon={Minus}
        iconSize={18}
        label={t('commerce.quantity.decrease', { goods: goodsLabel })}
        disabled={disabled || quantity <= minimum}
        onPress={() => setQuantity(quantity - 1)}
      />
      <TextInput
        aria-label={t('commerce.quantity.field', { goods: goodsLabel })}
        value={typedText ?? String(quantity)}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        selectionColor={colors.accentFill}
        maxFontSizeMultiplier={1.4}
        readOnly={disabled}
        onChangeText={text => {
          setTypedText(text);
          onChange(parseQuantity(text));
        }}
        onBlur={finishTyping}
        style={[styles.input, value === 0 && styles.zero]}
      />
      <IconButton
        icon={Plus}
        iconSize={18}
        label={t('commerce.quantity.increase', { goods: goodsLabel })}
        disabled={disabled || quantity >= MAX_QUANTITY}
        onPress={() => setQuantity(quantity + 1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  stepper: {
    flexDirection: 'row',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.surfaceControl,
    backgroundColor: colors.surfaceControl,
  },
  invalid: { borderColor: colors.dangerText },
  input: {
    width: TOUCH_TARGET_SIZE,
    padding: 0,
    textAlign: 'center',
    fontSize: textVariants.headline.fontSize,
    fontWeight: '600',
    fontVariant: ['tabular-nums'],
    color: colors.textPrimary,
  },
  zero: { fontWeight: '400', color: colors.textMuted },
}));
