import { calculateTotals, formatJpy, sumQuantities } from '@surimono/contracts/pricing';
import type { ProductVariant } from '@surimono/contracts/products';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { PurchaseBar } from '@/components/cart/PurchaseBar';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { CreditLines } from '@/components/export/CreditLines';
import { useApproveProof, type ProofSubject } from '@/hooks/useApproveProof';
import { usePrintCheck } from '@/hooks/usePrintCheck';
import { usePrintRender } from '@/hooks/usePrintRender';
import { useRenderErrorMessage } from '@/hooks/useRenderErrorMessage';
import { useLocale } from '@/i18n/useLocale';
import { useAppNavigation } from '@/navigation/routes';
import { PrintCheckSummary } from './PrintCheckSummary';
import { ProofViewer } from './ProofViewer';
import { WarningSheet } from './WarningSheet';

interface ProofApprovalProps {
  screenTitle: string;
  submitLabel: string;
  subject: ProofSubject;
  /** The variant that the proof is shown on and checked against. */
  variant: ProductVariant;
  disabled?: boolean;
  /** Shown above the proof. */
  notice?: ReactNode;
}

/** A screen that renders and checks a proof, and on approval queues its lines and opens the cart. */
export function ProofApproval({
  screenTitle,
  submitLabel,
  subject,
  variant,
  disabled,
  notice,
  children,
}: PropsWithChildren<ProofApprovalProps>) {
  const { t } = useTranslation();
  const { selectText } = useLocale();
  const navigation = useAppNavigation();
  const getErrorMessage = useRenderErrorMessage();
  const { document, product, lines } = subject;
  const render = usePrintRender(document, variant.printAreaMm);
  const check = usePrintCheck({ document, product, variant });
  const approval = useApproveProof(subject);
  const [isReviewing, setIsReviewing] = useState(false);

  const { renderRef } = render;
  const { warnings } = check;
  const failedStep = [render, check].find(step => step.error);
  const canApprove =
    !disabled &&
    lines.length > 0 &&
    renderRef !== undefined &&
    check.status === 'ready' &&
    !check.isBlank;
  const { subtotalJpy } = calculateTotals(
    lines.map(line => ({ quantity: line.quantity, unitPriceJpy: line.variant.unitPriceJpy })),
  );

  function approveProof() {
    if (canApprove) {
      approval.mutate(
        { renderRef, warnings },
        { onSuccess: () => navigation.popTo('Tabs', { screen: 'Cart' }) },
      );
    }
  }

  function reviewWarnings() {
    Keyboard.dismiss();
    setIsReviewing(true);
  }

  function openEditor() {
    const designId = subject.resolveDesignId();
    const toolId = warnings.length > 0 ? 'printCheck' : undefined;
    const editorParams = navigation
      .getState()
      .routes.filter(route => route.name === 'Editor')
      .pop()?.params;
    if (editorParams && 'designId' in editorParams && editorParams.designId === designId) {
      navigation.popTo('Editor', { designId, toolId });
    } else {
      navigation.replace('Editor', { designId, toolId });
    }
  }

  return (
    <Screen
      scroll
      title={screenTitle}
      footer={
        <PurchaseBar
          caption={t('commerce.proof.runningTotal', { count: sumQuantities(lines) })}
          amount={formatJpy(subtotalJpy)}
          label={submitLabel}
          disabled={!canApprove}
          loading={approval.isPending || approval.isSuccess}
          onPress={warnings.length > 0 ? reviewWarnings : approveProof}
        />
      }
    >
      {notice}
      <ProofViewer product={product} variant={variant} render={render} />
      {failedStep ? (
        <Notice
          tone="danger"
          title={t('commerce.proof.failed')}
          message={getErrorMessage(failedStep.error)}
          action={{
            label: t('common.retry'),
            onPress: () => [render, check].forEach(step => step.error && step.retry()),
          }}
        />
      ) : (
        <PrintCheckSummary check={check} onReview={reviewWarnings} onEdit={openEditor} />
      )}
      {children}
      <CreditLines document={document} />
      <WarningSheet
        visible={isReviewing}
        document={document}
        warnings={warnings}
        colorName={selectText(variant.colour, variant.colourJa)}
        canAccept={canApprove}
        onAccept={approveProof}
        onEdit={openEditor}
        onClose={() => setIsReviewing(false)}
      />
    </Screen>
  );
}
