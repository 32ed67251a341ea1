import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch, View } from 'react-native';

import { Card } from '@/ui/Card';
import { playSelectionHaptic } from '@/ui/haptics';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { usePalette } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

interface PrivateSwitchProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, because a switch alone is under 44 points high. */
export function PrivateSwitch({ value, onChange }: PrivateSwitchProps) {
  const { t } = useTranslation();
  const { accent } = usePalette();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      label={t('reports.form.private')}
      onPress={() => {
        playSelectionHaptic();
        onChange(!value);
      }}
    >
      <Card style={styles.card}>
        <Icon name="lock" size={20} color="secondaryText" />
        <Text style={styles.label}>{t('reports.form.private')}</Text>
        <View aria-hidden style={styles.indicator}>
          <Switch value={value} trackColor={{ true: accent }} />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 52, paddingVertical: 8, flexDirection: 'row', alignItems: 'center', gap: 10 },
  label: { flex: 1 },
  indicator: { pointerEvents: 'none' },
});
