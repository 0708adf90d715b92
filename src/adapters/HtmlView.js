import { useMemo, useReducer } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

// The library compares this prop by identity.
const DATA_DETECTOR_TYPES = ['none'];

/** Shows `html`, laid out at `contentWidth`, at `scale`. Pinching zooms from `minScale` up. */
export function HtmlView({ html, contentWidth, scale, minScale, label }) {
  const [mountCount, remountWebView] = useReducer(count => count + 1, 0);
  const source = useMemo(() => {
    const viewport = `width=${contentWidth}, initial-scale=${scale}, minimum-scale=${minScale}, maximum-scale=4`;
    return {
      html: html.replace(
        '<head>',
        `<head><meta name="viewport" content="${viewport}">`,
      ),
    };
  }, [html, contentWidth, scale, minScale]);

  return (
    <WebView
      key={mountCount}
      aria-label={label}
      source={source}
      style={styles.webView}
      javaScriptEnabled={false}
      textZoom={100}
      dataDetectorTypes={DATA_DETECTOR_TYPES}
      // A URL outside originWhitelist would open in the system browser.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      onContentProcessDidTerminate={remountWebView}
      onRenderProcessGone={remountWebView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
