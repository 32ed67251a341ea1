import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/format/useFormatter';
import { playSelectionHaptic } from '@/ui/haptics';
import { Text } from '@/ui/Text';
import { TOUCH_TARGET_SIZE } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useIsCompactWidth } from '@/ui/useIsCompactWidth';

import type { ForecastSelection } from '../hooks/useForecastSelection';
import { useZonedFormatter } from '../hooks/useZonedFormatter';
import { getHoursAheadOfPhone } from '../zonedTime';

interface SelectedTimeRowProps {
  selection: ForecastSelection;
  timeZone: string;
}

export function SelectedTimeRow({ selection, timeZone }: SelectedTimeRowProps) {
  const { t } = useFormatter();
  const { formatDayAndHour, formatTime } = useZonedFormatter(timeZone);
  const { isNow, time, jumpTo } = selection;
  const hoursAhead = getHoursAheadOfPhone(time, timeZone);

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text weight="600" maxScale={1.2} numberOfLines={1}>
          {isNow
            ? t('forecast.dayAndHour', { day: t('forecast.now'), hour: formatTime(time) })
            : formatDayAndHour(time)}
        </Text>
        {hoursAhead !== 0 && <TimeDifference hoursAhead={hoursAhead} />}
      </View>
      {!isNow && (
        <Touchable
          label={t('forecast.returnToNow')}
          style={styles.button}
          onPress={() => {
            playSelectionHaptic();
            jumpTo(null);
          }}
        >
          <Text variant="label" color="accent" maxScale={1.2}>
            {t('forecast.returnToNow')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

function TimeDifference({ hoursAhead }: { hoursAhead: number }) {
  const { t } = useFormatter();
  // The line must fit beside the button that appears while scrubbing.
  const maxScale = useIsCompactWidth() ? 1 : 1.2;
  return (
    <Text variant="footnote" color="secondaryText" maxScale={maxScale} numberOfLines={1}>
      {t(`forecast.timeDifference.${hoursAhead > 0 ? 'ahead' : 'behind'}`, {
        hours: Math.abs(hoursAhead),
      })}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', paddingLeft: 8 },
  texts: { flex: 1, paddingVertical: 8 },
  button: { height: TOUCH_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: 8 },
});
