import type { FontRegistry } from '@surimono/typography';
import { useDesignRenderer } from './useDesignRenderer';

export function useFontRegistry(): FontRegistry {
  return useDesignRenderer().fonts;
}
