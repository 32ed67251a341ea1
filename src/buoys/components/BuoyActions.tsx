import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Buoy } from '@/api/types';
import { IconButton } from '@/ui/IconButton';

export function BuoyActions({ buoy: { id } }: { buoy: Buoy }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="share"
      label={t('common.share')}
      onPress={() => router.push({ pathname: '/share/[subject]', params: { subject: 'buoy', id } })}
    />
  );
}
