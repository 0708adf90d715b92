import { fireEvent, render, screen } from '@testing-library/react-native';
import { HtmlView } from '../../src/adapters/HtmlView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const getWebView = () => screen.UNSAFE_getByType('WebView');

beforeEach(() => {
  render(
    <HtmlView
      html="<head></head>"
      contentWidth={800}
      scale={1}
      minScale={0.5}
    />,
  );
});

test('turns JavaScript off', () => {
  expect(getWebView().props.javaScriptEnabled).toBe(false);
});

test.each([
  ['about:blank', true],
  ['tel:110', false],
])('loads %s: %s', (url, expected) => {
  expect(getWebView().props.onShouldStartLoadWithRequest({ url })).toBe(
    expected,
  );
});

test('declares the content width and the zoom range', () => {
  expect(getWebView().props.source.html).toContain(
    'width=800, initial-scale=1, minimum-scale=0.5',
  );
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'remounts on %s',
  eventName => {
    const firstWebView = getWebView();

    fireEvent(firstWebView, eventName);

    expect(getWebView() === firstWebView).toBe(false);
  },
);
