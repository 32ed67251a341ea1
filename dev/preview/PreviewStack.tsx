import {
  createStandardRouterNavigator,
  StackRouter,
  type NativeStackNavigationOptions,
  type NavigatorContentProps,
} from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import type { StackNavigator } from '@/platform/services';

import { PreviewSheet } from './PreviewSheet';
import { SystemBars } from './SystemBars';

type StackEvents = {
  sheetDetentChange: { data: { index: number; stable: boolean }; canPreventDefault: false };
};

const TALL_PHONE_MIN_HEIGHT = 750;
const TALL_PHONE_INSETS = { top: 54, bottom: 28, left: 0, right: 0 };
const SHORT_PHONE_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

function StackContent({
  state,
  descriptors,
  emitter,
}: NavigatorContentProps<NativeStackNavigationOptions, StackEvents>) {
  const insets =
    useWindowDimensions().height >= TALL_PHONE_MIN_HEIGHT ? TALL_PHONE_INSETS : SHORT_PHONE_INSETS;

  return (
    <SafeAreaInsetsContext value={insets}>
      <View style={styles.stack}>
        {state.routes.map(({ key }, index) => {
          const descriptor = descriptors[key];
          if (!descriptor) return null;
          const { options } = descriptor;
          const isFocused = index === state.index;

          if (options.presentation !== 'formSheet') {
            const isModal = options.presentation === 'modal';
            return (
              <View
                key={key}
                role={isModal ? 'dialog' : undefined}
                aria-hidden={isModal && !isFocused}
                style={[StyleSheet.absoluteFill, options.contentStyle]}
              >
                {descriptor.render()}
              </View>
            );
          }
          return (
            <PreviewSheet
              key={key}
              options={options}
              isFocused={isFocused}
              onDetentChange={(detentIndex) =>
                emitter.emit({
                  type: 'sheetDetentChange',
                  target: key,
                  data: { index: detentIndex, stable: true },
                })
              }
            >
              {descriptor.render()}
            </PreviewSheet>
          );
        })}
        <SystemBars />
      </View>
    </SafeAreaInsetsContext>
  );
}

/** The stock Stack shows a form sheet as a full page in a browser, which would hide the map. */
export const PreviewStack = createStandardRouterNavigator(
  StackContent,
  StackRouter,
) as StackNavigator;

const styles = StyleSheet.create({ stack: { flex: 1, overflow: 'hidden' } });
