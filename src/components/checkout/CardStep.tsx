import { formatCardSummary, type TokenizedCard } from '@surimono/contracts/payments';
import { useEffect, useRef, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';
import { ThemedText } from '@/components/common/ThemedText';
import { CardEntryFrame } from './CardEntryFrame';
import { CheckoutStep } from './CheckoutStep';

interface CardStepProps {
  cardFormUrl: string;
  hasAddress: boolean;
  payment: TokenizedCard | null;
  scrollRef: RefObject<ScrollView | null>;
  onChange(payment: TokenizedCard | null): void;
}

export function CardStep({ cardFormUrl, hasAddress, payment, scrollRef, onChange }: CardStepProps) {
  const { t } = useTranslation();
  const offsetRef = useRef(0);
  const isCurrent = hasAddress && !payment;

  // A ScrollView reveals its own focused inputs, but not those inside a WebView.
  useEffect(() => {
    if (isCurrent) {
      const subscription = Keyboard.addListener('keyboardDidShow', () =>
        scrollRef.current?.scrollTo({ y: offsetRef.current }),
      );
      return () => subscription.remove();
    }
  }, [isCurrent, scrollRef]);

  return (
    <CheckoutStep
      stepNumber={2}
      title={t('commerce.checkout.cardStep')}
      status={payment ? 'complete' : isCurrent ? 'current' : 'upcoming'}
      onChange={() => onChange(null)}
      onLayout={event => {
        offsetRef.current = event.nativeEvent.layout.y;
      }}
    >
      {payment ? (
        <ThemedText tabular>{formatCardSummary(payment.card)}</ThemedText>
      ) : (
        <CardEntryFrame cardFormUrl={cardFormUrl} onTokenized={onChange} />
      )}
    </CheckoutStep>
  );
}
