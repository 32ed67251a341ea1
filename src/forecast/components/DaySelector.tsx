import { StyleSheet, View } from 'react-native';

import type { GridCell } from '@/api/types';
import { useFormatter } from '@/format/useFormatter';

import { getAxisMaxMeters } from '../chartLayout';
import { groupStepsByDay, type ForecastDay } from '../forecastSteps';
import { DayButton } from './DayButton';

interface DaySelectorProps {
  steps: readonly GridCell[];
  timeZone: string;
  selectedTime: number;
  /** Receives the day's morning, or null for today. */
  onSelect: (time: number | null) => void;
}

/** A hook of its own, so that the React Compiler keeps the days while the selection changes. */
function useForecastDays(steps: readonly GridCell[], timeZone: string): ForecastDay[] {
  'use memo';
  return groupStepsByDay(steps, timeZone);
}

export function DaySelector({ steps, timeZone, selectedTime, onSelect }: DaySelectorProps) {
  const { t } = useFormatter();
  const days = useForecastDays(steps, timeZone);
  const selectedDay = days.find((day) => selectedTime < day.endTime);
  const axisMaxMeters = getAxisMaxMeters(steps);
  if (days.length < 2) return null;

  return (
    <View role="radiogroup" aria-label={t('forecast.days.label')} style={styles.days}>
      {days.map((day) => (
        <DayButton
          key={day.startTime}
          day={day}
          timeZone={timeZone}
          axisMaxMeters={axisMaxMeters}
          isSelected={day === selectedDay}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ days: { flexDirection: 'row' } });
