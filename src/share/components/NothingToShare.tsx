import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/ui/icons';
import { StateMessage } from '@/ui/StateMessage';

export function NothingToShare({ icon, message }: { icon: IconName; message: string }) {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon={icon}
      title={t('share.nothing.title')}
      message={message}
      action={{ label: t('common.notFound.action'), onPress: () => router.dismissTo('/') }}
    />
  );
}
