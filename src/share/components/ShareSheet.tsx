import { useTranslation } from 'react-i18next';

import { Sheet } from '@/ui/Sheet';

import type { ShareSubject } from '../shareSubject';
import { BuoyShare } from './BuoyShare';
import { MapShare } from './MapShare';
import { SpotShare } from './SpotShare';

export function ShareSheet({ subject }: { subject: ShareSubject }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('common.share')}>
      {subject.kind === 'spot' && <SpotShare {...subject.spot} />}
      {subject.kind === 'buoy' && <BuoyShare id={subject.id} />}
      {subject.kind === 'map' && <MapShare />}
    </Sheet>
  );
}
