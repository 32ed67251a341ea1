import { useForm, useStore } from '@tanstack/react-form';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';

import type { LogEntry } from '@/logbook/logEntry';
import { playErrorHaptic } from '@/ui/haptics';
import { SheetHeader } from '@/ui/SheetHeader';
import { CARD_GAP, SCREEN_MARGIN } from '@/ui/theme';

import { CROWDS, SHAPES, SIZES, SURFACES } from '../../descriptors';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useFixStatusLine } from '../../hooks/useFixStatusLine';
import { useReportFix } from '../../hooks/useReportFix';
import { useSubmitReport } from '../../hooks/useSubmitReport';
import { isNoteTooLong, sanitizeNote } from '../../note';
import { ChoiceField } from './ChoiceField';
import { FixFailureCard } from './FixFailureCard';
import { KeyboardFrame } from './KeyboardFrame';
import { NoteField } from './NoteField';
import { PrivateSwitch } from './PrivateSwitch';
import { SizeIllustration } from './SizeIllustration';
import { SubmitFooter } from './SubmitFooter';

export function ReportForm({ replacedEntry }: { replacedEntry: LogEntry | null }) {
  const { t } = useTranslation();
  const { progress, findFreshFix } = useReportFix();
  const { state, submitReport, clearError } = useSubmitReport(replacedEntry);
  const statusLine = useFixStatusLine(progress);
  const scrollView = useRef<ScrollViewInstance>(null);
  const noteOffset = useRef(0);
  const [isNoteFocused, setIsNoteFocused] = useState(false);

  const scrollToNote = () => scrollView.current?.scrollTo({ y: noteOffset.current - CARD_GAP });
  function revealProblem(isInNote: boolean) {
    playErrorHaptic();
    if (isInNote) scrollToNote();
    else scrollView.current?.scrollTo({ y: 0 });
  }

  const initialNote = replacedEntry?.note ?? '';
  const form = useForm({
    defaultValues: {
      size: replacedEntry?.size ?? null,
      surface: replacedEntry?.surface ?? null,
      shape: replacedEntry?.shape ?? null,
      crowd: replacedEntry?.crowd ?? null,
      note: initialNote,
      isPrivate: false,
    },
    canSubmitWhenInvalid: true,
    onSubmitInvalid: ({ value }) => revealProblem(value.size !== null && value.surface !== null),
    async onSubmit({ value: { size, surface, shape, crowd, note, isPrivate } }) {
      if (!size || !surface) return;
      clearError();
      const fix = await findFreshFix();
      if (!fix) return revealProblem(false);
      const content = { size, surface, shape, crowd, note: sanitizeNote(note) || null };
      await submitReport({ content, fix, isPrivate });
    },
  });
  const { note, isPrivate } = useStore(form.store, ({ values }) => values);
  const isBusy =
    useStore(form.store, ({ isSubmitting }) => isSubmitting) || state.status === 'saved';
  useDiscardPrompt(state.status === 'editing' && note.trim() !== '' && note !== initialNote);

  function handleSubmit() {
    Keyboard.dismiss();
    // A second tap can arrive before the button renders as busy.
    if (!form.state.isSubmitting) void form.handleSubmit();
  }

  const requireChoice = (name: 'size' | 'surface') => ({
    onChange: ({ value }: { value: string | null }) =>
      value ? undefined : t(`reports.form.required.${name}`),
  });

  return (
    <KeyboardFrame>
      <SheetHeader
        title={t(replacedEntry ? 'reports.form.reverifyTitle' : 'reports.form.title')}
        subtitle={statusLine.text}
        subtitleColor={statusLine.color}
      />
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        onLayout={() => isNoteFocused && scrollToNote()}
      >
        <View style={[styles.fields, isBusy && styles.lockedFields]}>
          {progress.status !== 'searching' && progress.status !== 'found' && (
            <FixFailureCard failure={progress} onRetry={() => void findFreshFix()} />
          )}
          <form.Field name="size" validators={requireChoice('size')}>
            {(field) => (
              <ChoiceField
                title={t('reports.form.size')}
                choices={SIZES}
                getLabel={(size) => t(`reports.size.${size}`)}
                Illustration={SizeIllustration}
                value={field.state.value}
                error={field.state.meta.errors[0]}
                onChange={field.handleChange}
              />
            )}
          </form.Field>
          <form.Field name="surface" validators={requireChoice('surface')}>
            {(field) => (
              <ChoiceField
                title={t('reports.form.surface')}
                choices={SURFACES}
                getLabel={(surface) => t(`reports.surface.${surface}`)}
                value={field.state.value}
                error={field.state.meta.errors[0]}
                onChange={field.handleChange}
              />
            )}
          </form.Field>
          <form.Field name="shape">
            {(field) => (
              <ChoiceField
                isOptional
                title={t('reports.form.shape')}
                choices={SHAPES}
                getLabel={(shape) => t(`reports.shape.${shape}`)}
                value={field.state.value}
                onChange={field.handleChange}
              />
            )}
          </form.Field>
          <form.Field name="crowd">
            {(field) => (
              <ChoiceField
                isOptional
                title={t('reports.form.crowd')}
                choices={CROWDS}
                getLabel={(crowd) => t(`reports.crowd.${crowd}`)}
                value={field.state.value}
                onChange={field.handleChange}
              />
            )}
          </form.Field>
          <View onLayout={({ nativeEvent }) => (noteOffset.current = nativeEvent.layout.y)}>
            <form.Field
              name="note"
              validators={{
                onChange: ({ value }) =>
                  isNoteTooLong(value) ? t('reports.form.note.tooLong') : undefined,
              }}
            >
              {(field) => (
                <NoteField
                  value={field.state.value}
                  error={field.state.meta.errors[0]}
                  onChange={field.handleChange}
                  onFocusChange={setIsNoteFocused}
                />
              )}
            </form.Field>
          </View>
          <form.Field name="isPrivate">
            {(field) => <PrivateSwitch value={field.state.value} onChange={field.handleChange} />}
          </form.Field>
        </View>
      </ScrollView>
      <SubmitFooter
        state={state}
        isBusy={isBusy}
        isPrivate={isPrivate}
        isCompact={isNoteFocused}
        onSubmit={handleSubmit}
      />
    </KeyboardFrame>
  );
}

const styles = StyleSheet.create({
  fields: { gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN, paddingBottom: CARD_GAP },
  // An edit after Submit would be left out of the report.
  lockedFields: { pointerEvents: 'none', opacity: 0.6 },
});
