import type { Product, ProductVariant } from '@surimono/contracts/products';
import type { DesignDocument } from '@surimono/document';
import {
  createTimeSlicer,
  getPrintConditions,
  type PrintCheckResult,
  type PrintConditions,
  type TimeSlicerOptions,
} from '@surimono/preflight';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useDesignRenderer } from '@/contexts/DesignRendererContext';
import { getPrintChecker } from '@/rendering/getPrintChecker';

interface PrintCheckOptions extends Pick<TimeSlicerOptions, 'isPaused'> {
  document: DesignDocument | undefined;
  product: Product | undefined;
  variant: ProductVariant | undefined;
}

interface Outcome extends PrintCheckResult {
  checkedDocument?: DesignDocument;
  conditions?: PrintConditions;
  error?: unknown;
}

const EMPTY_OUTCOME: Outcome = { isBlank: false, warnings: [] };

/**
 * Checks a design against a product variant. While the status is `checking`, `warnings` still
 * describes `checkedDocument`, and its fixes must not be applied.
 */
export function usePrintCheck({ document, product, variant, isPaused }: PrintCheckOptions) {
  const renderer = useDesignRenderer();
  const conditions = useMemo(
    () => product && variant && getPrintConditions(product, variant),
    [product, variant],
  );
  const [outcome, setOutcome] = useState(EMPTY_OUTCOME);
  const isCurrent =
    outcome !== EMPTY_OUTCOME &&
    outcome.checkedDocument === document &&
    outcome.conditions === conditions;

  useEffect(() => {
    if (!document || !conditions || isCurrent) {
      return;
    }
    const controller = new AbortController();
    void getPrintChecker(renderer)
      .checkDocument(
        document,
        conditions,
        createTimeSlicer({ isPaused, signal: controller.signal }),
      )
      .catch((error: unknown) => ({ ...EMPTY_OUTCOME, error }))
      .then(result => {
        if (!controller.signal.aborted) {
          setOutcome({ ...result, checkedDocument: document, conditions });
        }
      });
    return () => controller.abort();
  }, [renderer, document, conditions, isCurrent, isPaused]);

  const { isBlank, warnings, checkedDocument, error } = outcome;
  const finalStatus = error ? ('failed' as const) : ('ready' as const);
  return {
    status: isCurrent ? finalStatus : ('checking' as const),
    isBlank,
    warnings,
    checkedDocument,
    error,
    retry: useCallback(() => setOutcome(EMPTY_OUTCOME), []),
  };
}
