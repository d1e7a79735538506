import type { FontRegistry } from '@surimono/typography';
import { useDesignRenderer } from '@/contexts/DesignRendererContext';

export function useFontRegistry(): FontRegistry {
  return useDesignRenderer().fonts;
}
