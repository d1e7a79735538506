import { MAX_TITLE_LENGTH } from '@surimono/contracts/designs';
import { truncateText } from '@surimono/contracts/fields';
import type { Format } from '@surimono/contracts/formats';
import {
  BLEED_MM,
  convertMmToPx,
  createDocument,
  refitDocument,
  type SizePx,
} from '@surimono/document';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useCatalogLookup } from './useCatalogLookup';
import { fillEmptyBackground, useProductColor } from './useProductColor';

export interface FormatChoice {
  format: Format;
  /** The title of a blank design. */
  title: string;
  variantId?: string;
  customSize?: SizePx;
}

const getSize = ({ format, customSize }: FormatChoice) =>
  customSize ?? { width: format.widthPx, height: format.heightPx };

/** Each function creates a design on the device and returns its id. */
export function useDesignCreation() {
  const { t } = useTranslation();
  const { designs } = useWorkspace();
  const { findFormat, findGoods } = useCatalogLookup();
  const getProductColor = useProductColor();
  return {
    createBlankDesign(choice: FormatChoice) {
      const { format, title, variantId = null } = choice;
      const document = createDocument({
        ...getSize(choice),
        background: format.kind === 'digital' ? { type: 'solid', color: '#FFFFFF' } : null,
      });
      return designs.createDesign({ formatId: format.id, variantId, title, document });
    },

    async createRefittedCopy(designId: string, choice: FormatChoice) {
      const { draft, document } = await designs.readDesign(designId);
      const isProduct = choice.format.kind === 'product';
      const category = findGoods(draft.variantId)?.product ?? findFormat(draft.formatId);
      const hasDefaultTitle = [category?.name, category?.nameJa].includes(draft.title);
      const source = isProduct
        ? document
        : fillEmptyBackground(document, getProductColor(draft.variantId));
      return designs.createDesign({
        formatId: choice.format.id,
        variantId: choice.variantId ?? null,
        title: hasDefaultTitle ? choice.title : draft.title,
        document: refitDocument(source, getSize(choice), isProduct ? convertMmToPx(BLEED_MM) : 0),
      });
    },

    async duplicateDesign(designId: string) {
      const { draft, document } = await designs.readDesign(designId);
      const title = truncateText(
        t('browse.designs.copyTitle', { title: draft.title }),
        MAX_TITLE_LENGTH,
      );
      return designs.createDesign({
        formatId: draft.formatId,
        variantId: draft.variantId,
        title,
        document,
      });
    },
  };
}
