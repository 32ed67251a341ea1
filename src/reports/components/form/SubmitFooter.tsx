import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { CARD_GAP, createThemedStyles, SCREEN_MARGIN } from '@/ui/theme';

import type { SubmitState } from '../../hooks/useSubmitReport';

interface SubmitFooterProps {
  state: SubmitState;
  isBusy: boolean;
  isPrivate: boolean;
  /** Shows the button alone, to leave room above the keyboard. */
  isCompact: boolean;
  onSubmit: () => void;
}

export function SubmitFooter({ state, isBusy, isPrivate, isCompact, onSubmit }: SubmitFooterProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const publicMode = useIsOnline() ? 'public' : 'offline';
  const mode = isPrivate ? 'private' : publicMode;
  const error = state.status === 'editing' ? state.error : null;
  const busyStep = state.status === 'editing' ? 'locating' : 'saving';
  const idleStep = isPrivate ? 'save' : 'submit';

  return (
    <View style={styles.footer}>
      {!isCompact && error && (
        <Notice icon="warning" color="error" text={t(`reports.refusal.${error}`)} />
      )}
      {!isCompact && !error && (
        <Text variant="caption" color="secondaryText" maxScale={1.3} style={styles.caption}>
          {t(`reports.form.caption.${mode}`)}
        </Text>
      )}
      <Button
        label={t(`reports.form.button.${isBusy ? busyStep : idleStep}`)}
        isBusy={isBusy}
        maxTextScale={1.4}
        onPress={onSubmit}
      />
    </View>
  );
}

const useStyles = createThemedStyles((palette) =>
  StyleSheet.create({
    footer: {
      gap: 8,
      paddingHorizontal: SCREEN_MARGIN,
      paddingVertical: CARD_GAP,
      borderTopWidth: 1,
      borderTopColor: palette.divider,
    },
    caption: { textAlign: 'center' },
  }),
);
