import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { clampValue, fitSize } from '../../domain/geometry';
import { SPACING } from '../../theme';
import { toFormPercent } from './canvasGeometry';

const MAX_ZOOM = 5;
const FORM_MARGIN = SPACING.m;

/** Centres a form that is smaller than the canvas, and keeps a larger one covering it. */
function clampOffset(offset, formLength, canvasLength) {
  const spareLength = canvasLength - formLength;
  return spareLength >= 2 * FORM_MARGIN
    ? spareLength / 2
    : clampValue(offset, spareLength - FORM_MARGIN, FORM_MARGIN);
}

function getFormFrame({ canvasSize, zoom, left, top }, imageSize) {
  const fittedSize = fitSize(imageSize, {
    width: canvasSize.width - 2 * FORM_MARGIN,
    height: canvasSize.height - 2 * FORM_MARGIN,
  });
  const width = fittedSize.width * zoom;
  const height = fittedSize.height * zoom;
  return {
    width,
    height,
    left: clampOffset(left, width, canvasSize.width),
    top: clampOffset(top, height, canvasSize.height),
  };
}

/** Zooms and pans a form of `imageSize`. `formFrame` is its rectangle in canvas pixels. */
export function useViewport(imageSize) {
  const windowSize = useWindowDimensions();
  const [state, setState] = useState({
    canvasSize: windowSize,
    zoom: 1,
    left: 0,
    top: 0,
  });
  const formFrame = getFormFrame(state, imageSize);
  const canvasCenter = {
    x: state.canvasSize.width / 2,
    y: state.canvasSize.height / 2,
  };

  function panBy({ x, y }) {
    setState(previousState => {
      const { left, top } = getFormFrame(previousState, imageSize);
      return { ...previousState, left: left + x, top: top + y };
    });
  }

  /** The part of the form under `focalPoint` stays there. */
  function zoomBy(factor, focalPoint = canvasCenter) {
    setState(previousState => {
      const { left, top } = getFormFrame(previousState, imageSize);
      const zoom = clampValue(previousState.zoom * factor, 1, MAX_ZOOM);
      const scale = zoom / previousState.zoom;
      return {
        ...previousState,
        zoom,
        left: focalPoint.x - (focalPoint.x - left) * scale,
        top: focalPoint.y - (focalPoint.y - top) * scale,
      };
    });
  }

  return {
    formFrame,
    center: toFormPercent(
      { x: canvasCenter.x - formFrame.left, y: canvasCenter.y - formFrame.top },
      formFrame,
    ),
    canZoomIn: state.zoom < MAX_ZOOM,
    canZoomOut: state.zoom > 1,
    panBy,
    zoomBy,
    setCanvasSize: canvasSize =>
      setState(previousState => ({ ...previousState, canvasSize })),
  };
}
