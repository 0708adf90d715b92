import { useEffect, useEffectEvent, useRef } from 'react';

const PEN_RADIUS = 1.4;
// Hides the library's frame, its empty images and its English footer.
const WEB_STYLE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    border: 0; box-shadow: none;
  }
  .m-signature-pad--footer, img { display: none; }
`;

/** Keeps the geometry only; timing can count as biometric data. */
function toStrokes(pointGroups) {
  return pointGroups.map(({ points }) => points.map(({ x, y }) => ({ x, y })));
}

/**
 * Turns the component of react-native-signature-canvas into a controlled input.
 * Its `strokes` are arrays of `{ x, y }`.
 */
export function createSignaturePad(SignatureCanvas) {
  return function SignaturePad({
    strokes,
    inkColor,
    onStrokesChange,
    onError,
  }) {
    const canvasRef = useRef(null);
    // The JSON of the strokes on the page; null until the page has loaded.
    const drawnJsonRef = useRef(null);
    const pen = {
      dotSize: PEN_RADIUS,
      minWidth: PEN_RADIUS,
      maxWidth: PEN_RADIUS,
    };

    function drawStrokes() {
      drawnJsonRef.current = JSON.stringify(strokes);
      canvasRef.current.fromData(
        strokes.map(points => ({ ...pen, color: inkColor, points })),
      );
    }

    // fromData() answers through onGetData too, so unchanged strokes are ignored.
    function reportStrokes(pointGroupsJson) {
      const drawnStrokes = toStrokes(JSON.parse(pointGroupsJson));
      const drawnJson = JSON.stringify(drawnStrokes);
      if (drawnJson !== drawnJsonRef.current) {
        drawnJsonRef.current = drawnJson;
        onStrokesChange(drawnStrokes);
      }
    }

    const redrawStrokes = useEffectEvent(drawStrokes);
    useEffect(() => {
      if (
        drawnJsonRef.current !== null &&
        drawnJsonRef.current !== JSON.stringify(strokes)
      ) {
        redrawStrokes();
      }
    }, [strokes]);

    return (
      <SignatureCanvas
        ref={canvasRef}
        {...pen}
        penColor={inkColor}
        // The default of 5 drops so many points that a small signature has fewer than 10.
        minDistance={1}
        webStyle={WEB_STYLE}
        webviewProps={{
          onRenderProcessGone: () => canvasRef.current.reinitialize(),
        }}
        // The page reloads empty after its web process has died.
        onLoadEnd={drawStrokes}
        onEnd={() => canvasRef.current.getData()}
        onGetData={reportStrokes}
        onError={onError}
      />
    );
  };
}
