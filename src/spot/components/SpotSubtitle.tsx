import { useSelection } from '@/forecast/components/SelectionProvider';
import { useZonedFormatter } from '@/forecast/hooks/useZonedFormatter';
import { useFormatter } from '@/format/useFormatter';
import type { Coordinates } from '@/geo/coordinates';
import { SheetSubtitle } from '@/ui/SheetHeader';

/** The spot's coordinates, or the selected hour when it is not the current one. */
export function SpotSubtitle({ point, timeZone }: { point: Coordinates; timeZone: string }) {
  const { formatCoordinates } = useFormatter();
  const { formatDayAndHour, markLocalTime } = useZonedFormatter(timeZone);
  const selection = useSelection();
  if (!selection || selection.isNow) {
    const { text, spoken } = formatCoordinates(point);
    return <SheetSubtitle text={text} label={spoken} />;
  }

  const { time } = selection;
  return <SheetSubtitle text={markLocalTime(formatDayAndHour(time), time)} color="accent" />;
}
