import { onlineManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LogEntry } from '@/logbook/logEntry';
import { submitEntry, type Submission, type SubmitResult } from '@/logbook/submitEntry';
import { showPostedToast } from '@/logbook/sync/syncToasts';
import { moveCamera } from '@/map/cameraCommands';
import { setForecastTime } from '@/map/mapStore';
import { useServices } from '@/platform/services';
import { playErrorHaptic, playSuccessHaptic } from '@/ui/haptics';
import { showToast } from '@/ui/toastStore';

import { BLOB_ZOOM } from '../blur';
import type { RefusalReason } from '../reportApi';

export type SubmitError = RefusalReason | 'storage';
export type SubmitState =
  { status: 'editing'; error: SubmitError | null } | { status: 'saving' | 'saved' };

/** Submits the form's content, then returns to the map or reports why it was refused. */
export function useSubmitReport(replacedEntry: LogEntry | null) {
  const { t } = useTranslation();
  const services = useServices();
  const [state, setState] = useState<SubmitState>({ status: 'editing', error: null });
  const formLifetime = useRef<AbortController>(null);

  useEffect(() => () => formLifetime.current?.abort(), []);

  // Closing from an effect lets the discard prompt switch off first.
  useEffect(() => {
    if (state.status === 'saved') router.dismissTo('/');
  }, [state.status]);

  function showError(error: SubmitError) {
    playErrorHaptic();
    setState({ status: 'editing', error });
  }

  function showSavedToast(status: Exclude<SubmitResult['status'], 'refused'>) {
    if (status === 'posted') return showPostedToast();
    if (status === 'private') return showToast({ icon: 'lock', text: t('reports.toast.private') });
    const cause = onlineManager.isOnline() ? 'unreachable' : 'offline';
    showToast({ icon: 'offline', text: t(`reports.toast.${cause}`) });
  }

  async function submitReport(values: Pick<Submission, 'content' | 'fix' | 'isPrivate'>) {
    formLifetime.current = new AbortController();
    const formSignal = formLifetime.current.signal;
    setState({ status: 'saving' });
    const result = await submitEntry(services, { ...values, replacedEntry, formSignal }).catch(
      (error: unknown) => console.warn('Saving an entry failed', error),
    );
    if (!result) return showError('storage');
    if (result.status === 'refused') return showError(result.reason);

    playSuccessHaptic();
    showSavedToast(result.status);
    if (result.status === 'posted' && !formSignal.aborted) {
      // The map hides blobs while the timeline shows a forecast.
      setForecastTime(null);
      moveCamera(result.cell, BLOB_ZOOM);
    }
    setState({ status: 'saved' });
  }

  return { state, submitReport, clearError: () => setState({ status: 'editing', error: null }) };
}
