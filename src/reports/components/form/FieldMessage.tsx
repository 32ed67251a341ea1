import { StyleSheet } from 'react-native';

import { Text } from '@/ui/Text';
import { useAnnouncement } from '@/ui/useAnnouncement';

/** An error or a hint under its field. */
export function FieldMessage({ text, color }: { text: string; color: 'error' | 'warning' }) {
  useAnnouncement(text);
  return (
    <Text role="alert" variant="label" color={color} style={styles.message}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ message: { paddingHorizontal: 14, paddingTop: 6 } });
