import { useTranslation } from 'react-i18next';

import { OFFICIAL_FORECASTS_URL } from '@/waves/officialForecasts';

import { NATIONAL_SERVICES } from '../links';
import { LinkSection } from './LinkSection';
import { TopicCard } from './TopicCard';

export function SafetyPage() {
  const { t } = useTranslation();
  const worldwideLink = {
    title: t('about.safety.worldwide'),
    subtitle: t('about.safety.wmo'),
    url: OFFICIAL_FORECASTS_URL,
  };
  const nationalLinks = NATIONAL_SERVICES.map(({ country, name, url }) => ({
    title: t(`about.safety.countries.${country}`),
    subtitle: name,
    url,
  }));

  return (
    <>
      <TopicCard
        icon="warning"
        color="warning"
        title={t('common.disclaimer')}
        paragraphs={t('about.safety.paragraphs', { returnObjects: true })}
      />
      <LinkSection title={t('about.safety.official')} links={[worldwideLink, ...nationalLinks]} />
    </>
  );
}
