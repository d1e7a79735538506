import type { DesignRenderer } from '@/rendering/DesignRenderer';
import { createRequiredContext } from './createRequiredContext';

export const [DesignRendererContext, useDesignRenderer] =
  createRequiredContext<DesignRenderer>('DesignRendererContext');
