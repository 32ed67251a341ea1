import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Buoy } from '@/api/types';
import { SaveButton } from '@/saved/components/SaveButton';
import { IconButton } from '@/ui/IconButton';

export function BuoyActions({ buoy: { id, name } }: { buoy: Buoy }) {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon="share"
        label={t('common.share')}
        onPress={() =>
          router.push({ pathname: '/share/[subject]', params: { subject: 'buoy', id } })
        }
      />
      <SaveButton subject={{ kind: 'buoy', id, name }} />
    </>
  );
}
