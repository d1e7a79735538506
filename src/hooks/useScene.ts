import type { Scene } from '@surimono/renderer';
import { useMemo } from 'react';
import { useDesignRenderer } from '@/contexts/DesignRendererContext';

/** Returns the editor's scene. It holds memory only while a `SceneView` shows it. */
export function useScene({ bleedPx }: { bleedPx: number }): Scene {
  const renderer = useDesignRenderer();
  return useMemo(() => renderer.createScene(bleedPx), [renderer, bleedPx]);
}
