import { findDesignVariant } from '@surimono/contracts/variantOptions';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { EditorDesign } from '@/contexts/EditorContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useFormatsQuery } from '@/queries/formats';
import { useProductsQuery } from '@/queries/products';

/** Joins a design with its format, product and variant. Edits of its document cause no render. */
export function useDesignDetails(designId: string): EditorDesign {
  const { designs } = useWorkspace();
  const formatId = useStore(designs.store, state => state.drafts.get(designId)?.formatId);
  const variantId = useStore(designs.store, state => state.drafts.get(designId)?.variantId);
  const formats = useFormatsQuery().data;
  const products = useProductsQuery().data;
  return useMemo(() => {
    const format = formats?.find(({ id }) => id === formatId);
    return {
      designId,
      isProduct: Boolean(variantId),
      format,
      ...(products && formatId ? findDesignVariant(products, { formatId, variantId }) : undefined),
      selectVariant: ({ id }) => designs.updateDesign(designId, { variantId: id }),
    };
  }, [designs, designId, formatId, variantId, formats, products]);
}
