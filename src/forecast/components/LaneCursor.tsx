import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '@/ui/theme';

import type { ChartColumn } from '../chartLayout';

/** A context, so that scrubbing renders the cursors again and not the lanes around them. */
export const SelectedColumnContext = createContext<ChartColumn | undefined>(undefined);

/** Marks the selected hour behind a lane's values, clear of the lane's title. */
export function LaneCursor() {
  const styles = useStyles();
  const column = use(SelectedColumnContext);
  return column && <View style={[styles.cursor, { left: column.left, width: column.width }]} />;
}

const useStyles = createThemedStyles((palette) =>
  StyleSheet.create({
    cursor: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      borderRadius: 4,
      backgroundColor: palette.chartCursor,
    },
  }),
);
