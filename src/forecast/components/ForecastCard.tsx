import { StyleSheet } from 'react-native';

import type { GridCell } from '@/api/types';
import { Card } from '@/ui/Card';
import { useIsSpaceLimited } from '@/ui/useIsSpaceLimited';

import { getStepTime } from '../forecastSteps';
import type { ForecastSelection } from '../hooks/useForecastSelection';
import type { Surroundings } from '../hooks/useSurroundings';
import { DaySelector } from './DaySelector';
import { ForecastChart } from './ForecastChart';
import { SelectedTimeRow } from './SelectedTimeRow';
import { SelectedValues } from './SelectedValues';

export interface ForecastProps {
  steps: readonly GridCell[];
  selection: ForecastSelection;
  surroundings: Surroundings;
}

/** Five days at a glance, above one day in detail. */
export function ForecastCard({ steps, selection, surroundings }: ForecastProps) {
  const { timeZone } = surroundings;
  // The wave card and the chart do not fit on the screen together.
  const needsValues = useIsSpaceLimited();

  return (
    <Card style={styles.card}>
      <DaySelector
        steps={steps}
        timeZone={timeZone}
        selectedTime={getStepTime(selection.step)}
        onSelect={selection.jumpTo}
      />
      <SelectedTimeRow selection={selection} timeZone={timeZone} />
      {needsValues && <SelectedValues step={selection.step} />}
      <ForecastChart steps={steps} selection={selection} surroundings={surroundings} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 6, paddingBottom: 10 } });
