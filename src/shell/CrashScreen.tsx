import type { ErrorBoundaryProps } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { i18n } from '@/i18n/i18n';
import { StateMessage } from '@/ui/StateMessage';
import { usePalette } from '@/ui/theme';

/** Replaces the whole app, providers included, after a render error. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <View style={[styles.screen, { backgroundColor: usePalette().sheet }]}>
      <StateMessage
        icon="warning"
        title={i18n.t('common.crash.title')}
        message={i18n.t('common.crash.message')}
        action={{ label: i18n.t('common.retry'), onPress: retry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, justifyContent: 'center' } });
