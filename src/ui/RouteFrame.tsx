import {
  useIsFocused,
  useNavigation,
  type NativeStackNavigationOptions,
  type NativeStackNavigationProp,
} from 'expo-router';
import { createContext, useEffect, useState, type ReactNode } from 'react';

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

  return (
    <IsFormSheetContext value={options.presentation === 'formSheet'}>{children}</IsFormSheetContext>
  );
}
