import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/ui/IconBadge';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { ABOUT_PAGES } from '../aboutPages';

export function AboutMenu() {
  const { t } = useTranslation();
  return (
    <Section title={t('about.heading')}>
      <ListGroup>
        {ABOUT_PAGES.map(({ name, icon, color }) => (
          <ListRow
            key={name}
            leading={<IconBadge icon={icon} color={color} />}
            title={t(`about.${name}.title`)}
            onPress={() => router.push({ pathname: '/about/[page]', params: { page: name } })}
          />
        ))}
      </ListGroup>
      <View style={styles.footer}>
        <Text selectable variant="label" style={styles.footerText}>
          {t('about.version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
        <Text variant="caption" color="secondaryText" style={styles.footerText}>
          {t('about.tagline')}
        </Text>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: 16, paddingHorizontal: 14 },
  footerText: { textAlign: 'center' },
});
