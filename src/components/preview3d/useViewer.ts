import { fromBase64 } from '@exodus/bytes/base64.js';
import { viewerEventSchema, type ViewerCommand } from '@surimono/mockups';
import { useCallback, useRef, useState } from 'react';
import type { WebViewHandle, WebViewProps } from '@/platform/PlatformServices';

interface PendingCapture {
  resolve(jpegBytes: Uint8Array): void;
  reject(error: Error): void;
}

/** The app's side of the message channel to the 3D viewer page. */
export function useViewer() {
  const webViewRef = useRef<WebViewHandle>(null);
  const captureRef = useRef<PendingCapture>(null);
  /** Increases whenever the page loads, after which its state must be sent again. */
  const [loadCount, setLoadCount] = useState(0);
  const [status, setStatus] = useState<'loading' | 'rendered' | 'failed'>('loading');
  const [azimuthDegrees, setAzimuthDegrees] = useState(0);

  const sendCommand = useCallback(
    (command: ViewerCommand) => webViewRef.current?.postMessage(JSON.stringify(command)),
    [],
  );

  function handleFailure(message: string) {
    setStatus('failed');
    captureRef.current?.reject(new Error(message));
  }

  const onMessage: WebViewProps['onMessage'] = ({ nativeEvent }) => {
    const event = viewerEventSchema.safeParse(JSON.parse(nativeEvent.data)).data;
    switch (event?.type) {
      case 'ready':
        captureRef.current?.reject(new Error('the viewer page reloaded during captureView'));
        return setLoadCount(count => count + 1);
      case 'rendered':
        setStatus('rendered');
        return setAzimuthDegrees(event.azimuthDegrees);
      case 'captured':
        return captureRef.current?.resolve(fromBase64(event.jpegBase64));
      case 'failed':
        return handleFailure(event.message);
    }
  };

  return {
    webViewProps: {
      ref: webViewRef,
      onMessage,
      onError: () => handleFailure('the viewer page failed to load'),
    },
    loadCount,
    status,
    azimuthDegrees,
    sendCommand,
    clearFailure: () => setStatus('loading'),
    /** Resolves to a square JPEG of the current view. */
    captureView: () =>
      new Promise<Uint8Array>((resolve, reject) => {
        captureRef.current = { resolve, reject };
        sendCommand({ type: 'captureView' });
      }),
  };
}

export type Viewer = ReturnType<typeof useViewer>;
