import { Scene } from '@surimono/renderer';
import { useMemo } from 'react';
import { useDesignRenderer } from './useDesignRenderer';

/** Returns the editor's scene. It holds memory only while a `SceneView` shows it. */
export function useScene({ bleedPx }: { bleedPx: number }): Scene {
  const resources = useDesignRenderer().previewResources;
  return useMemo(
    () =>
      new Scene({ resources, bleedPx, requestFrame: callback => requestAnimationFrame(callback) }),
    [resources, bleedPx],
  );
}
