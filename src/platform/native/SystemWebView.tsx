import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { WebViewProps } from '../PlatformServices';

const MAX_RESTART_COUNT = 2;
/** The library requires this list for `source.html`. */
const ALL_ORIGINS = ['*'];
/** iOS also checks frames, and a 3-D Secure challenge may use `about:srcdoc`. */
const WEB_ORIGINS = ['https://*', 'http://*', 'about:*'];

/** Loads the page again when the system ends its process; repeated exits are reported to `onError`. */
export function SystemWebView({ ref, style, ...props }: WebViewProps) {
  const webViewRef = useRef<WebView>(null);
  const [restartCount, setRestartCount] = useState(0);

  useImperativeHandle(ref, () => ({
    postMessage: message => webViewRef.current?.postMessage(message),
  }));

  function handleProcessExit() {
    if (restartCount < MAX_RESTART_COUNT) {
      setRestartCount(restartCount + 1);
    } else {
      props.onError?.();
    }
  }

  return (
    <WebView
      // Android cannot reuse a view whose process has ended.
      key={restartCount}
      {...props}
      ref={webViewRef}
      originWhitelist={'html' in props.source ? ALL_ORIGINS : WEB_ORIGINS}
      onContentProcessDidTerminate={handleProcessExit}
      onRenderProcessGone={handleProcessExit}
      automaticallyAdjustContentInsets={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      style={[styles.page, style]}
    />
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: 'transparent' } });
