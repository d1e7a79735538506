import { useEffect, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WebViewProps } from '@/platform/PlatformServices';

const BRIDGE_SCRIPT = `<script>window.ReactNativeWebView = { postMessage: data => parent.postMessage(data, '*') };</script>`;
const FRAME_STYLE = { position: 'absolute', width: '100%', height: '100%', border: 0 } as const;

export function FrameWebView({ ref, source, accessibilityLabel, style, onMessage }: WebViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({
    postMessage: message => frameRef.current?.contentWindow?.postMessage(message, '*'),
  }));

  useEffect(() => {
    function forwardMessage(event: MessageEvent) {
      if (event.source === frameRef.current?.contentWindow && typeof event.data === 'string') {
        onMessage({ nativeEvent: { data: event.data } });
      }
    }
    window.addEventListener('message', forwardMessage);
    return () => window.removeEventListener('message', forwardMessage);
  }, [onMessage]);

  const content =
    'uri' in source
      ? { src: source.uri }
      : { srcDoc: source.html.replace('<script', `${BRIDGE_SCRIPT}<script`) };
  return (
    <View style={[styles.container, style]}>
      <iframe ref={frameRef} title={accessibilityLabel} style={FRAME_STYLE} {...content} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
