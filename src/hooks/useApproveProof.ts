import { truncateText } from '@surimono/contracts/fields';
import {
  MAX_ACKNOWLEDGED_WARNING_COUNT,
  productSummarySchema,
} from '@surimono/contracts/lineItems';
import type { Product } from '@surimono/contracts/products';
import { findLayer, listImageRefs, type DesignDocument } from '@surimono/document';
import type { PrintWarning } from '@surimono/preflight';
import { useMutation } from '@tanstack/react-query';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { submitApprovedLine, type ApprovedLine } from '@/sync/operations/cartOperations';
import { useLayerName } from './useLayerName';
import { useShowError } from './useShowError';

const MAX_LAYER_NAME_LENGTH = 60;

export interface ProofLine extends Pick<ApprovedLine, 'variant' | 'quantity' | 'cartItemId'> {
  /** The outbox entry of an earlier approval that this one replaces. */
  supersededEntryId?: string;
}

export interface ProofSubject {
  title: string;
  document: DesignDocument;
  product: Product;
  lines: ProofLine[];
  /** Returns the id of the design that holds `document`, creating it if it is a refitted copy. */
  resolveDesignId(): string;
}

/** Returns a mutation that queues the lines with the approved render. It works offline. */
export function useApproveProof({
  title,
  document,
  product,
  lines,
  resolveDesignId,
}: ProofSubject) {
  const { outbox } = useWorkspace();
  const getLayerName = useLayerName();

  function describeWarning({ code, layerId }: PrintWarning) {
    const layer = findLayer(document, layerId);
    const layerName = layer && truncateText(getLayerName(layer), MAX_LAYER_NAME_LENGTH);
    return { code, layerName: layerName ?? null };
  }

  return useMutation({
    async mutationFn({ renderRef, warnings }: { renderRef: string; warnings: PrintWarning[] }) {
      const proof = {
        designId: resolveDesignId(),
        title,
        document,
        product: productSummarySchema.parse(product),
        renderRef,
        acknowledgedWarnings: warnings
          .slice(0, MAX_ACKNOWLEDGED_WARNING_COUNT)
          .map(describeWarning),
      };
      for (const { supersededEntryId, ...line } of lines) {
        await outbox.addEntry(submitApprovedLine, { ...proof, ...line }, [
          renderRef,
          ...listImageRefs(document),
        ]);
        if (supersededEntryId) {
          await outbox.removeEntry(supersededEntryId);
        }
      }
    },
    onError: useShowError(),
  });
}
