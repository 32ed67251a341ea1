import type { Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/ui/Button';
import { FloatingSurface } from '@/ui/FloatingSurface';
import { Icon } from '@/ui/Icon';
import type { IconName } from '@/ui/icons';
import { Text } from '@/ui/Text';
import { CARD_GAP, useIsLargeText } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useIsCompactWidth } from '@/ui/useIsCompactWidth';

import { openFromMap } from '../openFromMap';

function BarLink({ icon, label, href }: { icon: IconName; label: string; href: Href }) {
  const isCompact = useIsCompactWidth();
  const isLargeText = useIsLargeText();
  return (
    <Touchable label={label} style={styles.link} onPress={() => openFromMap(href)}>
      {!isCompact && !isLargeText && <Icon name={icon} size={21} />}
      <Text weight="600" maxScale={isCompact ? 1.05 : 1.15} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ActionBar() {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <FloatingSurface style={styles.links}>
        <BarLink icon="compass" label={t('map.nearYou')} href="/near-you" />
        <BarLink icon="logbook" label={t('map.logbook')} href="/logbook" />
      </FloatingSurface>
      <Button
        icon="add"
        label={t('map.report')}
        maxTextScale={1.1}
        style={styles.report}
        onPress={() => openFromMap('/report/new')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: CARD_GAP, pointerEvents: 'box-none' },
  links: { flex: 1, flexDirection: 'row', paddingHorizontal: 8 },
  link: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  report: { paddingLeft: 13, paddingRight: 17, gap: 4 },
});
