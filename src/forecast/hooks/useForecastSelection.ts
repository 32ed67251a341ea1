import { useState } from 'react';

import type { GridCell } from '@/api/types';
import { mapStore } from '@/map/mapStore';
import { findClosestStep } from '@/waves/modelTime';

import { getStepTime } from '../forecastSteps';

export interface ForecastSelection {
  step: GridCell;
  isNow: boolean;
  /** The instant that the sheet describes: the present minute, or the step's valid time. */
  time: number;
  /** An instant on the day that the chart shows. Scrubbing leaves it, so the chart holds still. */
  anchorTime: number;
  /** Selects a step that the chart already shows. */
  scrubTo(time: number): void;
  /** Selects the step closest to `time` and moves the chart to it. Null follows the current hour. */
  jumpTo(time: number | null): void;
}

function getTimelineTime(): number | null {
  return mapStore.forecastTime === null ? null : Date.parse(mapStore.forecastTime);
}

/** Starts on the map timeline's hour. `steps` begins with the current one; null when it is empty. */
export function useForecastSelection(
  steps: readonly GridCell[],
  now: Date,
): ForecastSelection | null {
  const [selectedTime, setSelectedTime] = useState(getTimelineTime);
  const [anchorTime, setAnchorTime] = useState(selectedTime);

  const step = findClosestStep(steps, selectedTime ?? now.getTime());
  if (!step) return null;
  const isNow = step === steps[0];

  return {
    step,
    isNow,
    time: isNow ? now.getTime() : getStepTime(step),
    anchorTime: anchorTime ?? now.getTime(),
    scrubTo: setSelectedTime,
    jumpTo(time) {
      setSelectedTime(time);
      setAnchorTime(time);
    },
  };
}
