import { useTranslation } from 'react-i18next';

import { TopicCard } from './TopicCard';

const TOPICS = [
  { name: 'summary', icon: 'lock', color: 'success' },
  { name: 'location', icon: 'locate', color: 'accent' },
  { name: 'reports', icon: 'report', color: 'report' },
  { name: 'server', icon: 'map', color: 'accent' },
  { name: 'phone', icon: 'logbook', color: 'accent' },
  { name: 'sharing', icon: 'share', color: 'accent' },
] as const;

/** Every statement here has its evidence in docs/privacy.md. Change both together. */
export function PrivacyPage() {
  const { t } = useTranslation();
  return TOPICS.map(({ name, icon, color }) => (
    <TopicCard
      key={name}
      icon={icon}
      color={color}
      {...t(`about.privacy.${name}`, { returnObjects: true })}
    />
  ));
}
