import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import buildPageHtml from 'react-native-signature-canvas/h5/html';
import applicationScript from 'react-native-signature-canvas/h5/js/app';
import padScript from 'react-native-signature-canvas/h5/js/signature_pad';

const BRIDGE_SCRIPT = `
  window.ReactNativeWebView = { postMessage: data => parent.postMessage(data, '*') };
  addEventListener('message', ({ data }) => window[data.method](data.parameter));
`;

const PLACEHOLDER_DEFAULTS = {
  autoClear: false,
  trimWhitespace: false,
  orientation: false,
  dataURL: '""',
  bgSrc: '""',
  overlaySrc: '""',
};

function buildPage({ webStyle, ...props }) {
  const values = { ...PLACEHOLDER_DEFAULTS, ...props, style: webStyle };
  return buildPageHtml(BRIDGE_SCRIPT + padScript + applicationScript).replace(
    /<%(\w+)%>/g,
    (placeholder, name) => values[name] ?? '',
  );
}

/** The page of react-native-signature-canvas in an iframe, behind that library's own interface. */
export function SignatureCanvas({
  ref,
  onEnd,
  onGetData,
  onLoadEnd,
  ...props
}) {
  const frameRef = useRef(null);
  const [pageHtml] = useState(() => buildPage(props));

  useImperativeHandle(ref, () => {
    const callPage = (method, parameter) =>
      frameRef.current.contentWindow.postMessage({ method, parameter }, '*');
    return {
      getData: () => callPage('getData'),
      fromData: pointGroups => callPage('fromData', pointGroups),
    };
  });

  const handleMessage = useEffectEvent(({ source, data }) => {
    if (source !== frameRef.current?.contentWindow) {
      return;
    }
    if (data === 'END') {
      onEnd();
    } else if (data[0] === '[') {
      onGetData(data);
    }
  });
  useEffect(() => {
    const listener = event => handleMessage(event);
    addEventListener('message', listener);
    return () => removeEventListener('message', listener);
  }, []);

  return (
    <iframe
      ref={frameRef}
      title="Zeichenfläche"
      sandbox="allow-scripts"
      srcDoc={pageHtml}
      style={{ flex: 1, minHeight: 0, width: '100%', border: 0 }}
      onLoad={onLoadEnd}
    />
  );
}
