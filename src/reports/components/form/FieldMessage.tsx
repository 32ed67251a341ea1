import { StyleSheet } from 'react-native';

import { Text } from '@/ui/Text';

/** An error or a hint under its field. */
export function FieldMessage({ text, color }: { text: string; color: 'error' | 'warning' }) {
  return (
    <Text role="alert" aria-live="polite" variant="label" color={color} style={styles.message}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ message: { paddingHorizontal: 14, paddingTop: 6 } });
