import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useDesignRenderer } from '@/contexts/DesignRendererContext';
import type { DesignRenderer } from '@/rendering/DesignRenderer';
import { useAttemptCount } from './useAttemptCount';
import { useIsOnline } from './useIsOnline';

export type ImageRender = (renderer: DesignRenderer, signal: AbortSignal) => Promise<string>;

/**
 * Returns the image URI that the memoized `render` produces. The previous image stays until the
 * next is ready, and a render that has been superseded is aborted. Nothing renders while the screen
 * is covered, so a list under the editor does not redraw its design on every edit.
 */
export function useRenderedImage(render: ImageRender | undefined) {
  const renderer = useDesignRenderer();
  const isOnline = useIsOnline();
  const [result, setResult] = useState<{ uri?: string; error?: unknown; source?: ImageRender }>({});
  const needsRender = useIsFocused() && result.source !== render;
  const [attemptCount, incrementAttemptCount] = useAttemptCount();

  useEffect(() => {
    if (!render || !needsRender) {
      return;
    }
    const controller = new AbortController();
    // A task of its own lets the screen paint before a row of previews is drawn.
    const timer = setTimeout(async () => {
      const outcome = await render(renderer, controller.signal).then(
        uri => ({ uri, source: render }),
        (error: unknown) => ({ error }),
      );
      if (!controller.signal.aborted) {
        setResult(outcome);
      }
    }, 0);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [renderer, render, needsRender, attemptCount, isOnline]);

  const retryRender = useCallback(() => {
    setResult({});
    incrementAttemptCount();
  }, [incrementAttemptCount]);
  return { uri: result.uri, error: result.error, retry: retryRender };
}
