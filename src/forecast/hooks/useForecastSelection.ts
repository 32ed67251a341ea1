import { millisecondsInMinute } from 'date-fns/constants';
import { useState } from 'react';

import type { GridCell } from '@/api/types';
import { mapStore } from '@/map/mapStore';
import { findClosestStep } from '@/waves/modelTime';

import { getStepTime } from '../forecastSteps';

/** Half the interval of 3-hourly steps. A first step that is further ahead follows a gap. */
const MAX_CURRENT_LEAD_MS = 90 * millisecondsInMinute;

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
  timeZone: string,
): ForecastSelection | null {
  const [selectedTime, setSelectedTime] = useState(getTimelineTime);
  const [anchorTime, setAnchorTime] = useState(selectedTime);

  // The selected hour carries over to the next spot, where it can fall on another calendar day.
  const [anchorTimeZone, setAnchorTimeZone] = useState(timeZone);
  if (anchorTimeZone !== timeZone) {
    setAnchorTimeZone(timeZone);
    setAnchorTime(selectedTime);
  }

  function jumpTo(time: number | null) {
    setSelectedTime(time);
    setAnchorTime(time);
  }

  const step = findClosestStep(steps, selectedTime ?? now.getTime());
  if (!step) return null;
  const isNow = step === steps[0] && getStepTime(step) - now.getTime() <= MAX_CURRENT_LEAD_MS;

  return {
    step,
    isNow,
    time: isNow ? now.getTime() : getStepTime(step),
    anchorTime: anchorTime ?? now.getTime(),
    scrubTo: setSelectedTime,
    jumpTo,
  };
}
