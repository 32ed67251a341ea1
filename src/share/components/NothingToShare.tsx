import { useTranslation } from 'react-i18next';

import type { IconName } from '@/ui/icons';
import { StateMessage } from '@/ui/StateMessage';
import { useBackToMapAction } from '@/ui/useBackToMapAction';

export function NothingToShare({ icon, message }: { icon: IconName; message: string }) {
  const { t } = useTranslation();
  const backToMap = useBackToMapAction();
  return (
    <StateMessage
      icon={icon}
      title={t('share.nothing.title')}
      message={message}
      action={backToMap}
    />
  );
}
