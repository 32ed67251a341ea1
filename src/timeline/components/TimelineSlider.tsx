import { least } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { addDays, eachDayOfInterval, format, isSameDay } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/format/useFormatter';
import { playSelectionHaptic } from '@/ui/haptics';
import { Scrubber } from '@/ui/Scrubber';
import { Text } from '@/ui/Text';
import { createThemedStyles, TOUCH_TARGET_SIZE } from '@/ui/theme';

const THUMB_SIZE = 22;
const TRACK_CENTER_Y = 32;
const MIN_DAY_NAME_WIDTH = 30;
const MIN_DAY_INITIAL_WIDTH = 14;

interface TimelineSliderProps {
  /** Oldest first; at least two. */
  times: readonly string[];
  selectedTime: string;
  onSelect: (time: string) => void;
}

export function TimelineSlider({ times, selectedTime, onSelect }: TimelineSliderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatHour } = useFormatter();
  const [width, setWidth] = useState(0);

  const selectedDate = new Date(selectedTime);
  const start = new Date(times[0] ?? selectedTime);
  const end = new Date(times.at(-1) ?? selectedTime);
  const getX = scaleLinear([start, end], [THUMB_SIZE / 2, width - THUMB_SIZE / 2]).clamp(true);
  const days = eachDayOfInterval({ start, end }).map((date) => ({
    date,
    left: getX(date),
    width: getX(addDays(date, 1)) - getX(date),
  }));
  const hasRoomForNames = days.some((day) => day.width >= MIN_DAY_NAME_WIDTH);
  const minLabelWidth = hasRoomForNames ? MIN_DAY_NAME_WIDTH * 0.7 : MIN_DAY_INITIAL_WIDTH;

  function selectTime(time: string | undefined) {
    if (time === undefined || time === selectedTime) return;
    playSelectionHaptic();
    onSelect(time);
  }

  return (
    <Scrubber
      label={t('map.timeline.label')}
      spokenValue={`${format(selectedDate, 'EEEE')} ${formatHour(selectedDate)}`}
      onScrub={(x) => selectTime(least(times, (time) => Math.abs(getX(Date.parse(time)) - x)))}
      onStep={(direction) => selectTime(times[times.indexOf(selectedTime) + direction])}
      onWidthChange={setWidth}
      style={styles.slider}
    >
      <View style={styles.track}>
        <View style={[styles.progress, { width: getX(selectedDate) - THUMB_SIZE / 2 }]} />
      </View>
      {days.slice(1).map((day) => (
        <View key={day.date.getTime()} style={[styles.midnight, { left: day.left - 1 }]} />
      ))}
      {days
        .filter((day) => day.width >= minLabelWidth)
        .map((day) => (
          <Text
            key={day.date.getTime()}
            variant={isSameDay(day.date, selectedDate) ? 'label' : 'caption'}
            color={isSameDay(day.date, selectedDate) ? 'text' : 'secondaryText'}
            maxScale={1}
            selectable={false}
            style={[styles.day, { left: day.left + day.width / 2 }]}
          >
            {format(day.date, hasRoomForNames ? 'EEE' : 'EEEEE')}
          </Text>
        ))}
      <View style={[styles.thumb, { left: getX(selectedDate) - THUMB_SIZE / 2 }]} />
    </Scrubber>
  );
}

const useStyles = createThemedStyles((palette) =>
  StyleSheet.create({
    slider: { flex: 1, height: TOUCH_TARGET_SIZE },
    day: { position: 'absolute', top: 2, width: 40, marginLeft: -20, textAlign: 'center' },
    track: {
      marginTop: TRACK_CENTER_Y - 2,
      marginHorizontal: THUMB_SIZE / 2,
      height: 4,
      borderRadius: 2,
      backgroundColor: palette.sliderTrack,
    },
    progress: { height: 4, borderRadius: 2, backgroundColor: palette.accent },
    midnight: {
      position: 'absolute',
      top: TRACK_CENTER_Y - 2,
      width: 2,
      height: 4,
      backgroundColor: palette.card,
    },
    thumb: {
      position: 'absolute',
      top: TRACK_CENTER_Y - THUMB_SIZE / 2,
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: THUMB_SIZE / 2,
      borderWidth: 3,
      borderColor: palette.card,
      backgroundColor: palette.accent,
      boxShadow: `0 1px 4px ${palette.shadow}`,
    },
  }),
);
