import { max } from 'd3-array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Phrase } from '@/format/quantity';
import { useFormatter } from '@/format/useFormatter';
import { IconBadge } from '@/ui/IconBadge';
import { ListRow } from '@/ui/ListRow';

import { MAX_BAR_COUNT, type ForecastSummary } from '../forecastSummary';
import { useNamesakePosition } from '../hooks/useNamesakePosition';
import type { Subject } from '../subject';
import { SavedBadge } from './SavedBadge';
import { Sparkline } from './Sparkline';

const LOADING_HEIGHTS = Array.from({ length: MAX_BAR_COUNT }, () => null);

export interface SubjectRowProps<RowSubject = Subject> {
  subject: RowSubject;
  /** A saved row has a star and a sparkline; a recent one has neither. */
  isSaved: boolean;
  onPress: () => void;
}

interface ConditionsRowProps extends SubjectRowProps {
  detail: Phrase;
  openWaterLabel?: Phrase | null;
  badge: ReactNode;
  summary?: ForecastSummary;
  /** Keeps the sparkline's room, so that the title does not wrap anew when it arrives. */
  isLoading?: boolean;
}

/** The layout that the rows of spots and buoys share. */
export function ConditionsRow({
  subject,
  isSaved,
  detail,
  openWaterLabel,
  badge,
  summary,
  isLoading,
  onPress,
}: ConditionsRowProps) {
  const { t } = useTranslation();
  const { formatHeight } = useFormatter();
  const position = useNamesakePosition(subject);
  const peakHeights = isSaved ? summary?.peakHeights : undefined;
  const spokenParts = [subject.name, position?.spoken, detail.spoken].filter(Boolean);
  if (openWaterLabel) spokenParts.push(openWaterLabel.spoken);
  if (peakHeights) {
    const height = formatHeight(max(peakHeights, Number) ?? null).spoken;
    spokenParts.push(t('saved.spokenPeak', { height }));
  }

  return (
    <ListRow
      leading={
        isSaved ? (
          <SavedBadge kind={subject.kind} />
        ) : (
          <IconBadge icon={subject.kind === 'buoy' ? 'buoy' : 'place'} />
        )
      }
      title={subject.name}
      subtitle={position ? `${position.text}\n${detail.text}` : detail.text}
      note={openWaterLabel?.text}
      label={spokenParts.join(', ')}
      trailing={
        <View style={styles.trailing}>
          {peakHeights && <Sparkline heights={peakHeights} />}
          {isSaved && isLoading && <Sparkline heights={LOADING_HEIGHTS} />}
          {badge}
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
