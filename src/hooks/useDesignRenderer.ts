import { createRequiredContext } from '@/contexts/createRequiredContext';
import type { DesignRenderer } from '@/rendering/DesignRenderer';

export const [DesignRendererContext, useDesignRenderer] =
  createRequiredContext<DesignRenderer>('DesignRendererContext');
