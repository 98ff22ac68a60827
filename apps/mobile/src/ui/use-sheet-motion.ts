import { useEffect, useEffectEvent, useState } from 'react';
import {
  Animated,
  Easing,
  PanResponder,
  Platform,
  useWindowDimensions,
  type LayoutChangeEvent,
} from 'react-native';
import { getAnimationDurationMs } from './motion';

const OPEN_DURATION_MS = 320;
const CLOSE_DURATION_MS = 200;
const MIN_DISMISS_DISTANCE = 100;
/** In points per millisecond. */
const MIN_DISMISS_VELOCITY = 0.8;

/**
 * Slides a sheet in on mount. `dismissSheet` or a downward drag slides it out and then calls
 * `onClose`. A sheet that `onClose` leaves mounted slides in again.
 */
export function useSheetMotion(onClose: () => void) {
  const windowHeight = useWindowDimensions().height;
  const [sheetTop, setSheetTop] = useState(0);
  const [isClosing, setIsClosing] = useState(false);
  const [translateY] = useState(() => new Animated.Value(windowHeight));
  const dismissSheet = () => setIsClosing(true);
  const [dragResponder] = useState(() => createDragResponder(translateY, dismissSheet));
  const hiddenOffset = Math.max(windowHeight - sheetTop, MIN_DISMISS_DISTANCE);

  const slideOut = useEffectEvent(() =>
    createSlide(translateY, hiddenOffset, CLOSE_DURATION_MS).start(({ finished }) => {
      setIsClosing(false);
      if (finished) onClose();
    }),
  );
  useEffect(() => {
    if (isClosing) slideOut();
    else slideIn(translateY);
  }, [isClosing, translateY]);

  return {
    translateY,
    scrimOpacity: translateY.interpolate({
      inputRange: [0, hiddenOffset],
      outputRange: [1, 0],
      extrapolate: 'clamp',
    }),
    dragHandlers: dragResponder.panHandlers,
    measureSheet: (event: LayoutChangeEvent) => setSheetTop(event.nativeEvent.layout.y),
    dismissSheet,
  };
}

function createDragResponder(translateY: Animated.Value, onDismiss: () => void) {
  return PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderMove: (_event, { dy }) => translateY.setValue(Math.max(dy, 0)),
    onPanResponderRelease: (_event, { dy, vy }) => {
      if (dy >= MIN_DISMISS_DISTANCE || vy >= MIN_DISMISS_VELOCITY) onDismiss();
      else slideIn(translateY);
    },
    onPanResponderTerminate: () => slideIn(translateY),
  });
}

function slideIn(translateY: Animated.Value): void {
  createSlide(translateY, 0, OPEN_DURATION_MS).start();
}

function createSlide(translateY: Animated.Value, toValue: number, durationMs: number) {
  return Animated.timing(translateY, {
    toValue,
    duration: getAnimationDurationMs(durationMs),
    easing: Easing.out(Easing.cubic),
    useNativeDriver: Platform.OS !== 'web',
  });
}
