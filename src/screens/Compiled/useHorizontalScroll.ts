import {useDeferredValue, useMemo, useState} from 'react';
import {Animated, type NativeScrollEvent} from 'react-native';

import type {Column} from './tableLayout';

// The mounted columns change once per step, not on every scroll event.
const STEP_WIDTH = 160;
const OVERSCAN_WIDTH = 2 * STEP_WIDTH;

/**
 * Returns the columns near the viewport, and `scrollX`, which the native driver
 * updates on the UI thread, as it does for a ScrollView's sticky headers.
 */
export const useHorizontalScroll = (
  columns: Column[],
  viewportWidth: number,
) => {
  const [scrollX] = useState(() => new Animated.Value(0));
  const [stepIndex, setStepIndex] = useState(0);
  // The first frame mounts only the visible columns.
  const overscanWidth = useDeferredValue(OVERSCAN_WIDTH, 0);

  const onScroll = useMemo(
    () =>
      Animated.event<NativeScrollEvent>(
        [{nativeEvent: {contentOffset: {x: scrollX}}}],
        {
          useNativeDriver: true,
          listener: ({nativeEvent}) =>
            setStepIndex(Math.round(nativeEvent.contentOffset.x / STEP_WIDTH)),
        },
      ),
    [scrollX],
  );

  const mountedColumns = useMemo(() => {
    const start = stepIndex * STEP_WIDTH - overscanWidth;
    const end = stepIndex * STEP_WIDTH + viewportWidth + overscanWidth;
    return columns.filter(
      ({left, width}) => left + width > start && left < end,
    );
  }, [columns, stepIndex, viewportWidth, overscanWidth]);

  return {scrollX, onScroll, mountedColumns};
};
