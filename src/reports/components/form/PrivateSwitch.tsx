import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/ui/Card';
import { playSelectionHaptic } from '@/ui/haptics';
import { Icon } from '@/ui/Icon';
import { SwitchIndicator } from '@/ui/SwitchIndicator';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

interface PrivateSwitchProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function PrivateSwitch({ value, onChange }: PrivateSwitchProps) {
  const { t } = useTranslation();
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
        <SwitchIndicator isOn={value} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 52, paddingVertical: 8, flexDirection: 'row', alignItems: 'center', gap: 10 },
  label: { flex: 1 },
});
