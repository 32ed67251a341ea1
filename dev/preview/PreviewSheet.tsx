import type { NativeStackNavigationOptions } from 'expo-router';
import { useImperativeHandle, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface PreviewSheetProps {
  options: NativeStackNavigationOptions;
  isFocused: boolean;
  onDetentChange: (index: number) => void;
  children: ReactNode;
}

/** Stands in for a native form sheet. A click on the grabber or a scroll changes its height. */
export function PreviewSheet({ options, isFocused, onDetentChange, children }: PreviewSheetProps) {
  const availableHeight = useWindowDimensions().height - useSafeAreaInsets().top;
  const detents = Array.isArray(options.sheetAllowedDetents) ? options.sheetAllowedDetents : [1];
  const [detentIndex, setDetentIndex] = useState(Number(options.sheetInitialDetentIndex ?? 0));
  const lastIndex = detents.length - 1;

  function selectDetent(index: number) {
    setDetentIndex(index);
    onDetentChange(index);
  }

  useImperativeHandle(options.unstable_nativeProps?.sheetRef, () => ({
    selectDetent(index) {
      const targetIndex = index === 'last' ? lastIndex : index;
      if (targetIndex !== detentIndex) selectDetent(targetIndex);
    },
  }));

  return (
    <div
      role="dialog"
      inert={!isFocused}
      aria-hidden={!isFocused}
      onWheel={(event) => event.deltaY > 0 && selectDetent(lastIndex)}
      style={{
        position: 'absolute',
        inset: 'auto 0 0',
        display: 'flex',
        overflow: 'hidden',
        height: availableHeight * (detents[detentIndex] ?? 1),
        borderRadius: `${options.sheetCornerRadius}px ${options.sheetCornerRadius}px 0 0`,
        boxShadow: '0 -4px 24px rgba(0, 0, 0, 0.2)',
        transition: 'height 250ms ease-out',
        animation: 'slide-in 250ms ease-out',
      }}
    >
      <View style={[styles.content, options.contentStyle]}>{children}</View>
      <Pressable
        role="button"
        aria-label="Resize sheet"
        style={styles.grabber}
        onPress={() => selectDetent(detentIndex === 0 ? lastIndex : 0)}
      />
    </div>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  grabber: { position: 'absolute', top: 0, left: '30%', right: '30%', height: 22 },
});
