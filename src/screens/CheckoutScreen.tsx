import type { Address } from '@surimono/contracts/addresses';
import { isCartOrderable } from '@surimono/contracts/cart';
import type { PlaceOrderRequest } from '@surimono/contracts/orders';
import type { TokenizedCard } from '@surimono/contracts/payments';
import { formatJpy } from '@surimono/contracts/pricing';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { hasErrorCode, isRefusal } from '@/api/RequestError';
import { PurchaseBar } from '@/components/cart/PurchaseBar';
import { AddressStep } from '@/components/checkout/AddressStep';
import { BlockedCheckoutNotice } from '@/components/checkout/BlockedCheckoutNotice';
import { CardStep } from '@/components/checkout/CardStep';
import { CheckoutStep } from '@/components/checkout/CheckoutStep';
import { OrderReview } from '@/components/checkout/OrderReview';
import { TextCardsSkeleton } from '@/components/checkout/TextCardsSkeleton';
import { Checkbox } from '@/components/common/Checkbox';
import { Notice } from '@/components/common/Notice';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ScreenProps } from '@/navigation/routes';
import { useCheckoutQuery } from '@/queries/checkout';
import { usePlaceOrderMutation } from '@/queries/orders';

export function CheckoutScreen({ navigation, route }: ScreenProps<'Checkout'>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const query = useCheckoutQuery();
  const placeOrder = usePlaceOrderMutation();
  const scrollRef = useRef<ScrollView>(null);
  // Undefined selects the default address; null means that a new one is being entered.
  const [chosenAddress, setChosenAddress] = useState<Address | null | undefined>(
    route.params?.address,
  );
  const [payment, setPayment] = useState<TokenizedCard | null>(null);
  const [hasRights, setHasRights] = useState(false);
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const cart = query.data?.cart;
  const address = chosenAddress === undefined ? (query.data?.addresses[0] ?? null) : chosenAddress;

  function submitOrder(request: PlaceOrderRequest) {
    setWasSubmitted(true);
    if (!hasRights) {
      // After the next layout, in which the error has made the footer taller.
      requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
      return;
    }
    placeOrder.mutate(request, {
      onSuccess: order => navigation.replace('OrderConfirmation', { orderId: order.id }),
      onError: error =>
        hasErrorCode(error, 'email_unverified') && navigation.navigate('VerifyEmail'),
    });
  }

  function getSubmissionError() {
    const { error } = placeOrder;
    if (wasSubmitted && !hasRights) {
      return t('commerce.checkout.rightsError');
    }
    if (!error || hasErrorCode(error, 'email_unverified')) {
      return null;
    }
    return isRefusal(error) ? getErrorMessage(error) : t('commerce.checkout.outcomeUnknown');
  }

  function renderFooter() {
    if (!cart) {
      return null;
    }
    if (!isOnline) {
      return (
        <Notice
          icon={WifiOff}
          title={t('common.offlineTitle')}
          message={t('commerce.checkout.offline')}
        />
      );
    }
    if (!isCartOrderable(cart) && !placeOrder.isPending) {
      return <BlockedCheckoutNotice cart={cart} />;
    }
    if (!address || !payment) {
      return null;
    }
    const { cartVersion, arrivalDate } = cart;
    const request = { address, paymentToken: payment.token, cartVersion, arrivalDate };
    const errorMessage = getSubmissionError();
    return (
      <>
        {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
        <PurchaseBar
          caption={t('commerce.totals.total')}
          amount={formatJpy(cart.totalJpy)}
          icon={Lock}
          label={t('commerce.checkout.placeOrder')}
          loading={placeOrder.isPending}
          onPress={() => submitOrder(request)}
        />
      </>
    );
  }

  return (
    <Screen
      scroll
      scrollRef={scrollRef}
      title={t('commerce.checkout.title')}
      footer={renderFooter()}
    >
      <QueryView query={query} skeleton={<TextCardsSkeleton />}>
        {checkout => (
          <>
            <AddressStep
              savedAddresses={checkout.addresses}
              address={address}
              onChange={setChosenAddress}
            />
            <CardStep
              cardFormUrl={checkout.cardFormUrl}
              hasAddress={address !== null}
              payment={payment}
              scrollRef={scrollRef}
              onChange={setPayment}
            />
            <CheckoutStep
              stepNumber={3}
              title={t('commerce.checkout.reviewStep')}
              status={address && payment ? 'current' : 'upcoming'}
            >
              <OrderReview cart={checkout.cart} />
              <Checkbox
                label={t('commerce.checkout.rights')}
                checked={hasRights}
                onChange={setHasRights}
              />
            </CheckoutStep>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
