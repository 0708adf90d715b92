import { useMemo, useRef } from 'react';
import { Image, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import {
  createThemedStyles,
  PAPER_COLORS,
  RADII,
  SHADOWS,
  SPACING,
} from '../../theme';
import {
  applyDrag,
  findTouchTarget,
  toCanvasBox,
  toFormPercent,
} from './canvasGeometry';
import { FieldBoxes } from './FieldBoxes';

const ZOOM_STEP = 1.7;
const MIN_DRAG_DISTANCE = 4;

function useCanvasGesture({ viewport, history, selectedKey, onSelect }) {
  const dragRef = useRef(null);
  const { formFrame } = viewport;
  const findTarget = point =>
    findTouchTarget(point, { template: history.value, selectedKey, formFrame });

  function beginDrag({ x, y }) {
    dragRef.current = {
      origin: { x, y },
      target: findTarget({ x, y }),
      template: history.value,
    };
  }

  function activateDrag() {
    const { target, template } = dragRef.current;
    if (target) {
      onSelect(target.fieldKey);
      history.pushValue(template);
    }
  }

  function continueDrag({ x, y, changeX, changeY }) {
    const { origin, target, template } = dragRef.current;
    if (target) {
      history.replaceValue(
        applyDrag(
          template,
          target,
          toFormPercent({ x: x - origin.x, y: y - origin.y }, formFrame),
        ),
      );
    } else {
      viewport.panBy({ x: changeX, y: changeY });
    }
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      viewport.zoomBy(scaleChange, { x: focalX, y: focalY }),
    );
  const pan = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin(beginDrag)
    .onStart(activateDrag)
    .onChange(continueDrag);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(point => onSelect(findTarget(point)?.fieldKey ?? null));
  return Gesture.Simultaneous(pinch, Gesture.Race(pan, tap));
}

function ZoomButtons({ viewport, selectedPosition }) {
  const styles = useStyles();
  const selectedBox =
    selectedPosition && toCanvasBox(selectedPosition, viewport.formFrame);
  const focalPoint = selectedBox && { x: selectedBox.left, y: selectedBox.top };
  return (
    <View style={styles.zoomButtons}>
      <IconButton
        icon="plus"
        label="Vergrößern"
        color="primary"
        disabled={!viewport.canZoomIn}
        onPress={() => viewport.zoomBy(ZOOM_STEP, focalPoint)}
      />
      <IconButton
        icon="minus"
        label="Verkleinern"
        color="primary"
        disabled={!viewport.canZoomOut}
        onPress={() => viewport.zoomBy(1 / ZOOM_STEP, focalPoint)}
      />
    </View>
  );
}

export function FormCanvas({ printData, imageDataUri, ...editorState }) {
  const styles = useStyles();
  const gesture = useCanvasGesture(editorState);
  const { viewport, selectedKey, onSelect } = editorState;
  const imageSource = useMemo(() => ({ uri: imageDataUri }), [imageDataUri]);
  return (
    <Column isFlexible>
      <GestureDetector gesture={gesture}>
        <View
          style={styles.canvas}
          onLayout={event => viewport.setCanvasSize(event.nativeEvent.layout)}
        >
          <View style={[styles.form, viewport.formFrame]}>
            <Image
              accessible
              aria-label="Formular"
              source={imageSource}
              resizeMode="stretch"
              style={styles.image}
            />
            <FieldBoxes
              printData={printData}
              formWidth={viewport.formFrame.width}
              selectedKey={selectedKey}
              onSelect={onSelect}
            />
          </View>
        </View>
      </GestureDetector>
      <ZoomButtons
        viewport={viewport}
        selectedPosition={printData.template.fieldPositions[selectedKey]}
      />
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  canvas: { flex: 1, overflow: 'hidden', backgroundColor: colors.canvas },
  form: {
    position: 'absolute',
    backgroundColor: PAPER_COLORS.page,
    boxShadow: SHADOWS.card,
  },
  image: { flex: 1 },
  zoomButtons: {
    position: 'absolute',
    left: SPACING.s,
    bottom: SPACING.s,
    flexDirection: 'row',
    borderRadius: RADII.round,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
}));
