import { StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSnapshot } from 'valtio';

import { FloatingSurface } from './FloatingSurface';
import { Icon } from './Icon';
import { Text } from './Text';
import { TOUCH_TARGET_SIZE } from './theme';
import { dismissToast, toastStore } from './toastStore';
import { Touchable } from './Touchable';
import { useIsCompactWidth } from './useIsCompactWidth';

export function ToastView() {
  const { toast } = useSnapshot(toastStore);
  const maxScale = useIsCompactWidth() ? 1.1 : 1.3;
  if (!toast) return null;
  const { icon, text, action } = toast;

  return (
    <Animated.View key={text} entering={FadeInUp} exiting={FadeOut}>
      <FloatingSurface role="status" style={styles.toast}>
        <Icon name={icon} size={20} color="accent" />
        <Text weight="600" maxScale={maxScale} style={styles.text}>
          {text}
        </Text>
        {action && (
          <Touchable
            label={action.label}
            style={styles.action}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          >
            <Text weight="600" color="accent" maxScale={maxScale}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </FloatingSurface>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: 24,
    paddingHorizontal: 16,
  },
  text: { flex: 1, paddingVertical: 14 },
  action: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
