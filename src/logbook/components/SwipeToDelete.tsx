import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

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

function DeleteAction({
  progress,
  onPress,
}: {
  progress: SharedValue<number>;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  // Behind a closed row, its colour would show at the card's rounded corners.
  const visibilityStyle = useAnimatedStyle(() => ({ opacity: progress.get() > 0 ? 1 : 0 }));
  return (
    <Animated.View style={visibilityStyle}>
      <Touchable
        aria-hidden
        label={t('logbook.delete.action')}
        style={styles.action}
        onPress={onPress}
      >
        <Icon name="delete" size={20} color="textOnAccent" />
        <Text variant="label" color="textOnAccent" maxScale={1.3}>
          {t('logbook.delete.action')}
        </Text>
      </Touchable>
    </Animated.View>
  );
}

export function SwipeToDelete({ children, onDelete }: SwipeToDeleteProps) {
  const styles = useStyles();
  return (
    <Swipeable
      overshootRight={false}
      onSwipeableWillOpen={playSelectionHaptic}
      childrenContainerStyle={styles.row}
      renderRightActions={(progress, _translation, swipeable) => (
        <DeleteAction
          progress={progress}
          onPress={() => {
            swipeable.close();
            onDelete();
          }}
        />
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
      flex: 1,
      width: 88,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: palette.error,
    },
  }),
);
