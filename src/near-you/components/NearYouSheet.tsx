import { useTranslation } from 'react-i18next';

import { useServices } from '@/platform/services';
import { DecorativeBadges } from '@/ui/DecorativeBadges';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { SkeletonRows } from '@/ui/SkeletonRows';
import { StateMessage } from '@/ui/StateMessage';

import { useFixSearch } from '../hooks/useFixSearch';
import { NearestBuoys, ROW_COUNT } from './NearestBuoys';
import { NearestWaters } from './NearestWaters';

/** A less accurate fix makes the nearest distances visibly wrong. */
const APPROXIMATE_ACCURACY_METERS = 1_000;

export function NearYouSheet() {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const { search, retry } = useFixSearch();
  const title = t('nearYou.title');

  if (search.status === 'locating') {
    return (
      <Sheet title={title} subtitle={t('nearYou.locating')}>
        <DecorativeBadges>
          <Section title={t('nearYou.waters')}>
            <SkeletonRows rowCount={ROW_COUNT} />
          </Section>
          <Section title={t('nearYou.buoys')}>
            <SkeletonRows rowCount={ROW_COUNT} />
          </Section>
        </DecorativeBadges>
      </Sheet>
    );
  }

  if (search.status === 'found') {
    const isApproximate = search.fix.accuracyMeters >= APPROXIMATE_ACCURACY_METERS;
    return (
      <Sheet title={title} subtitle={t(isApproximate ? 'nearYou.approximate' : 'nearYou.sorting')}>
        <DecorativeBadges>
          <NearestWaters origin={search.fix} />
          <NearestBuoys origin={search.fix} />
        </DecorativeBadges>
      </Sheet>
    );
  }

  return (
    <Sheet title={title}>
      <StateMessage
        icon="locationOff"
        title={t(`location.${search.status}.title`)}
        message={t(`location.${search.status}.message`)}
        action={
          search.status === 'denied'
            ? { label: t('common.openSettings'), onPress: () => void openSystemSettings() }
            : { label: t('common.retry'), onPress: retry }
        }
      />
    </Sheet>
  );
}
