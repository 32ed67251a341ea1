import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';

import { StateMessage } from './StateMessage';

/** The state of a screen whose request failed and that has nothing cached. */
export function LoadError({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const cause = useIsOnline() ? 'server' : 'offline';
  return (
    <StateMessage
      icon="offline"
      title={t(`common.loadError.${cause}Title`)}
      message={t(`common.loadError.${cause}Message`)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
