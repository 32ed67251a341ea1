import { useTranslation } from 'react-i18next';

import { Sheet } from './Sheet';
import { StateMessage } from './StateMessage';
import { useBackToMapAction } from './useBackToMapAction';

/** For an unknown route, and for a known one with invalid parameters. */
export function NotFoundSheet() {
  const { t } = useTranslation();
  const backToMap = useBackToMapAction();
  return (
    <Sheet title={t('common.notFound.heading')}>
      <StateMessage
        icon="map"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={backToMap}
      />
    </Sheet>
  );
}
