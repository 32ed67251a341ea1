import {
  useIsFocused,
  useNavigation,
  type NativeStackNavigationOptions,
  type NativeStackNavigationProp,
} from 'expo-router';
import { createContext, useEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { setCoveredFraction } from './presentation';

/** True inside a form sheet, false inside a modal. */
export const IsFormSheetContext = createContext(false);

function getCoveredFraction(options: NativeStackNavigationOptions, detentIndex: number): number {
  if (options.presentation === 'modal') return 1;
  const detents = options.sheetAllowedDetents;
  return Array.isArray(detents) ? (detents[detentIndex] ?? detents[0] ?? 1) : 0;
}

interface RouteFrameProps {
  options: NativeStackNavigationOptions;
  children: ReactNode;
}

/** Wraps every route and reports how much of the map it covers while it has the focus. */
export function RouteFrame({ options, children }: RouteFrameProps) {
  const navigation = useNavigation<NativeStackNavigationProp<Record<string, undefined>>>();
  const isFocused = useIsFocused();
  const [detentIndex, setDetentIndex] = useState(Number(options.sheetInitialDetentIndex ?? 0));
  const coveredFraction = getCoveredFraction(options, detentIndex);

  useEffect(
    () => navigation.addListener('sheetDetentChange', ({ data }) => setDetentIndex(data.index)),
    [navigation],
  );

  useEffect(() => {
    if (isFocused) setCoveredFraction(coveredFraction);
  }, [isFocused, coveredFraction]);

  const isFormSheet = options.presentation === 'formSheet';
  // Android leaves a sheet readable by TalkBack under another one that does not dim it.
  const content =
    isFormSheet && Platform.OS === 'android' ? (
      <View collapsable={false} aria-hidden={!isFocused} style={styles.content}>
        {children}
      </View>
    ) : (
      children
    );
  return <IsFormSheetContext value={isFormSheet}>{content}</IsFormSheetContext>;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
