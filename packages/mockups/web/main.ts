import type { ViewerCommand, ViewerEvent } from '../src/viewerMessages';
import { Viewer } from './Viewer';

declare const ReactNativeWebView: { postMessage(message: string): void };

function sendEvent(event: ViewerEvent): void {
  ReactNativeWebView.postMessage(JSON.stringify(event));
}

function reportFailure(error: unknown): void {
  sendEvent({ type: 'failed', message: String(error) });
}

try {
  const viewer = new Viewer(sendEvent);
  let commandQueue = Promise.resolve();
  // Android dispatches the app's messages on the document and iOS on the window; the window's
  // capture phase sees both.
  window.addEventListener(
    'message',
    ({ data }: MessageEvent<string>) => {
      commandQueue = commandQueue
        .then(() => viewer.runCommand(JSON.parse(data) as ViewerCommand))
        .catch(reportFailure);
    },
    { capture: true },
  );
  sendEvent({ type: 'ready' });
} catch (error) {
  reportFailure(error);
}
