import { createContext, use, type ReactNode } from 'react';

import type { GridCell } from '@/api/types';

import { useForecastSelection, type ForecastSelection } from '../hooks/useForecastSelection';

const SelectionContext = createContext<ForecastSelection | null>(null);

interface SelectionProviderProps {
  steps: readonly GridCell[];
  now: Date;
  timeZone: string;
  children: ReactNode;
}

/** Holds the selected hour, so that a scrub step renders only the components that read it. */
export function SelectionProvider({ steps, now, timeZone, children }: SelectionProviderProps) {
  const selection = useForecastSelection(steps, now, timeZone);
  return <SelectionContext value={selection}>{children}</SelectionContext>;
}

/** The selected hour; null without a forecast. */
export function useSelection(): ForecastSelection | null {
  return use(SelectionContext);
}
