import { useTranslation } from 'react-i18next';

import { TopicCard } from './TopicCard';
import { WaveHeightDrawing } from './WaveHeightDrawing';

const TOPICS = [
  { name: 'height', icon: 'waves', color: 'accent' },
  { name: 'period', icon: 'clock', color: 'groundswell' },
  { name: 'trains', icon: 'compass', color: 'localWind' },
  { name: 'sources', icon: 'buoy', color: 'accent' },
] as const;

export function WavesPage() {
  const { t } = useTranslation();
  return TOPICS.map(({ name, icon, color }) => (
    <TopicCard
      key={name}
      icon={icon}
      color={color}
      {...t(`about.waves.${name}`, { returnObjects: true })}
    >
      {name === 'height' && <WaveHeightDrawing />}
    </TopicCard>
  ));
}
