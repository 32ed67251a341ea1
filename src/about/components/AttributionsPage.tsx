import { useTranslation } from 'react-i18next';

import { DATA_CREDIT_GROUPS, LIBRARIES } from '../links';
import { LinkSection } from './LinkSection';

export function AttributionsPage() {
  const { t } = useTranslation();
  return (
    <>
      {DATA_CREDIT_GROUPS.map(({ group, credits }) => (
        <LinkSection
          key={group}
          title={t(`about.attributions.groups.${group}`)}
          links={credits.map(({ source, url }) => ({
            title: t(`about.attributions.sources.${source}.name`),
            subtitle: t(`about.attributions.sources.${source}.credit`),
            url,
          }))}
        />
      ))}
      <LinkSection
        title={t('about.attributions.groups.software')}
        links={LIBRARIES.map(({ name, license, url }) => ({
          title: name,
          subtitle: t('about.attributions.license', { license }),
          url,
        }))}
      />
    </>
  );
}
