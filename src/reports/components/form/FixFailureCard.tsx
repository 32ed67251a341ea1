import { useTranslation } from 'react-i18next';

import { useServices } from '@/platform/services';

import { useAccuracyFormatter } from '../../hooks/useFixStatusLine';
import { MAX_ACCURACY_METERS, type ReportFixFailure } from '../../reportFix';
import { StatusCard } from '../StatusCard';

interface FixFailureCardProps {
  failure: ReportFixFailure;
  onRetry: () => void;
}

/** Says why the location cannot verify a report, and offers the remedy. */
export function FixFailureCard({ failure, onRetry }: FixFailureCardProps) {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const formatAccuracy = useAccuracyFormatter();
  const { status } = failure;
  const needsSettings = status === 'denied' || status === 'approximate';

  function getMessage(): string {
    if (failure.status === 'inaccurate') {
      return t('reports.fix.inaccurate.message', {
        accuracy: formatAccuracy(failure.accuracyMeters).spoken,
        limit: formatAccuracy(MAX_ACCURACY_METERS).spoken,
      });
    }
    return t(`reports.fix.${failure.status}.message`);
  }

  return (
    <StatusCard
      icon="locationOff"
      color="warning"
      title={t(`reports.fix.${status}.title`)}
      message={getMessage()}
      action={
        needsSettings
          ? { label: t('common.openSettings'), onPress: openSystemSettings }
          : { label: t('common.retry'), onPress: onRetry }
      }
    />
  );
}
