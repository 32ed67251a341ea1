import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

/** The action of a StateMessage that has nothing else to offer. */
export function useBackToMapAction() {
  const { t } = useTranslation();
  return { label: t('common.backToMap'), onPress: () => router.dismissTo('/') };
}
