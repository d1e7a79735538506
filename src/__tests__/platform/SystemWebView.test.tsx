import { fireEvent, render, screen } from '@testing-library/react-native';
import { SystemWebView } from '@/platform/native/SystemWebView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderPage(source) {
  const onError = jest.fn();
  render(
    <SystemWebView
      source={source}
      accessibilityLabel="Page"
      onMessage={jest.fn()}
      onError={onError}
    />,
  );
  return onError;
}

test.each([
  [{ html: '<p></p>' }, ['*']],
  [{ uri: 'https://api.test/card' }, ['https://*', 'http://*', 'about:*']],
])('%j has the originWhitelist %j and a transparent background', (source, expectedOrigins) => {
  renderPage(source);
  expect(screen.getByLabelText('Page').props.originWhitelist).toEqual(expectedOrigins);
  expect(screen.getByLabelText('Page')).toHaveStyle({ backgroundColor: 'transparent' });
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'replaces the view after %s twice, then reports an error',
  eventName => {
    const onError = renderPage({ html: '<p></p>' });
    const views = new Set();
    for (let exitCount = 0; exitCount < 3; exitCount++) {
      expect(onError).not.toHaveBeenCalled();
      views.add(screen.getByLabelText('Page'));
      fireEvent(screen.getByLabelText('Page'), eventName);
    }
    expect(views.size).toBe(3);
    expect(onError).toHaveBeenCalledTimes(1);
  },
);
