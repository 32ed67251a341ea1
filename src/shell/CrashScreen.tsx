import type { ErrorBoundaryProps } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';

import { i18n } from '@/i18n/i18n';
import { useAppColorScheme } from '@/settings/useAppColorScheme';
import { palettes } from '@/ui/palette';
import { StateMessage } from '@/ui/StateMessage';
import { ColorSchemeContext, SCREEN_MARGIN } from '@/ui/theme';

/** Replaces the whole app, providers included, after a render error. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const colorScheme = useAppColorScheme();
  return (
    <ColorSchemeContext value={colorScheme}>
      <ScrollView
        style={{ backgroundColor: palettes[colorScheme].sheet }}
        contentContainerStyle={styles.content}
      >
        <StateMessage
          icon="warning"
          title={i18n.t('common.crash.title')}
          message={i18n.t('common.crash.message')}
          action={{ label: i18n.t('common.retry'), onPress: retry }}
        />
      </ScrollView>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: SCREEN_MARGIN },
});
