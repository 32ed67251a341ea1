import { StyleSheet, View, type ViewProps } from 'react-native';

import { CARD_RADIUS, createThemedStyles } from './theme';

export function Card({ style, ...props }: ViewProps) {
  return <View style={[useStyles().card, style]} {...props} />;
}

const useStyles = createThemedStyles((palette) =>
  StyleSheet.create({
    card: { backgroundColor: palette.card, borderRadius: CARD_RADIUS, padding: 14 },
  }),
);
