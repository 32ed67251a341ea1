import { useSegments, type NativeStackNavigationOptions } from 'expo-router';
import type { SheetCommands } from 'react-native-screens';

import { useServices } from '@/platform/services';
import { useShareSheetLayout } from '@/share/hooks/useShareSheetLayout';
import { FULL_SHEET, HALF_SHEET, MODAL, TASK_SHEET } from '@/ui/presentation';
import { RouteFrame } from '@/ui/RouteFrame';
import { usePalette } from '@/ui/theme';

const OVERLAY_ROUTES: Record<string, NativeStackNavigationOptions> = {
  spot: HALF_SHEET,
  'buoy/[id]': HALF_SHEET,
  'report/[id]': HALF_SHEET,
  'report/new': MODAL,
  'near-you': FULL_SHEET,
  logbook: FULL_SHEET,
  search: MODAL,
  settings: MODAL,
  'about/[page]': MODAL,
  '+not-found': HALF_SHEET,
};

/** A list stays open under the detail that it opened, and must not hide the map behind it. */
const LOWERING_PROPS = {
  // Android reads a sheet's detents only when it opens, so changing them would not move it.
  sheetRef: (sheet: SheetCommands | null) => sheet?.selectDetent(0),
};

export function AppStack() {
  const { Stack } = useServices();
  const { sheet } = usePalette();
  const shareDetent = useShareSheetLayout().detent;
  const routes = {
    ...OVERLAY_ROUTES,
    'share/[subject]': { ...TASK_SHEET, sheetAllowedDetents: [shareDetent] },
  };
  const focusedRouteName = useSegments().join('/');
  const isDetailFocused = OVERLAY_ROUTES[focusedRouteName] === HALF_SHEET;

  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: sheet } }}
      screenLayout={({ options, children }) => (
        <RouteFrame options={options}>{children}</RouteFrame>
      )}
    >
      <Stack.Screen name="index" />
      {Object.entries(routes).map(([name, options]) => {
        const isLowered = isDetailFocused && name !== focusedRouteName && options !== MODAL;
        const nativeProps = isLowered ? LOWERING_PROPS : undefined;
        return (
          <Stack.Screen
            key={name}
            name={name}
            options={{ ...options, unstable_nativeProps: nativeProps }}
          />
        );
      })}
    </Stack>
  );
}
