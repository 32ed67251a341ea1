import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';

interface ShareActionProps {
  status: 'preparing' | 'ready' | 'sharing';
  onShare?: () => void;
}

export function ShareAction({ status, onShare }: ShareActionProps) {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="caption" color="secondaryText" maxScale={1.4} style={styles.note}>
        {t('share.privacyNote')}
      </Text>
      <Button
        icon="share"
        label={t(status === 'preparing' ? 'share.preparing' : 'common.share')}
        isBusy={status !== 'ready'}
        disabled={status === 'preparing'}
        maxTextScale={1.4}
        onPress={onShare}
      />
    </>
  );
}

const styles = StyleSheet.create({ note: { textAlign: 'center' } });
