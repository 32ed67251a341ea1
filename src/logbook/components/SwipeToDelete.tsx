import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { playSelectionHaptic } from '@/ui/haptics';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

interface SwipeToDeleteProps {
  /** Must offer deletion as an accessibility action: screen readers skip the button behind it. */
  children: ReactNode;
  onDelete: () => void;
}

export function SwipeToDelete({ children, onDelete }: SwipeToDeleteProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Swipeable
      overshootRight={false}
      onSwipeableWillOpen={playSelectionHaptic}
      childrenContainerStyle={styles.row}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Touchable
          aria-hidden
          label={t('logbook.delete.action')}
          style={styles.action}
          onPress={() => {
            swipeable.close();
            onDelete();
          }}
        >
          <Icon name="delete" size={20} color="textOnAccent" />
          <Text variant="label" color="textOnAccent" maxScale={1.3}>
            {t('logbook.delete.action')}
          </Text>
        </Touchable>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles((palette) =>
  StyleSheet.create({
    row: { backgroundColor: palette.card },
    action: {
      width: 88,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: palette.error,
    },
  }),
);
