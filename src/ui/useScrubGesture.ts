import {
  usePanGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 4;
const VERTICAL_FAILURE_DISTANCE = 12;

/**
 * The gesture of a chart or slider, for a GestureDetector: reports the x of a tap or a horizontal
 * drag, and leaves a vertical drag to the sheet or scroll view around it.
 */
export function useScrubGesture(onScrub: (x: number) => void) {
  const pan = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-VERTICAL_FAILURE_DISTANCE, VERTICAL_FAILURE_DISTANCE],
    onActivate: (event) => onScrub(event.x),
    onUpdate: (event) => onScrub(event.x),
  });
  const tap = useTapGesture({
    runOnJS: true,
    maxDistance: ACTIVATION_DISTANCE,
    onActivate: (event) => onScrub(event.x),
  });
  return useSimultaneousGestures(pan, tap);
}
