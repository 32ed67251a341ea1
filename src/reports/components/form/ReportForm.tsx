import { useForm, useStore } from '@tanstack/react-form';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';

import type { LogEntry } from '@/logbook/logEntry';
import { playErrorHaptic } from '@/ui/haptics';
import { SheetHeader, SheetSubtitle } from '@/ui/SheetHeader';
import { CARD_GAP, SCREEN_MARGIN } from '@/ui/theme';
import { useIsMotionReduced } from '@/ui/useIsMotionReduced';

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

const REQUIRED_FIELDS = ['size', 'surface'] as const;

type FieldName = (typeof REQUIRED_FIELDS)[number] | 'note';

export function ReportForm({ replacedEntry }: { replacedEntry: LogEntry | null }) {
  const { t } = useTranslation();
  const { progress, findFreshFix } = useReportFix();
  const { state, submitReport, clearError } = useSubmitReport(replacedEntry);
  const statusLine = useFixStatusLine(progress);
  const isMotionReduced = useIsMotionReduced();
  const scrollView = useRef<ScrollViewInstance>(null);
  // The size is revealed together with the location card above it.
  const fieldOffsets = useRef({ size: 0, surface: 0, note: 0 });
  const [isNoteFocused, setIsNoteFocused] = useState(false);

  function scrollToField(name: FieldName) {
    scrollView.current?.scrollTo({
      y: Math.max(0, fieldOffsets.current[name] - CARD_GAP),
      animated: !isMotionReduced,
    });
  }

  function revealProblem(name: FieldName) {
    playErrorHaptic();
    scrollToField(name);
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
    onSubmitInvalid: ({ value }) =>
      revealProblem(REQUIRED_FIELDS.find((name) => !value[name]) ?? 'note'),
    async onSubmit({ value: { size, surface, shape, crowd, note, isPrivate } }) {
      if (!size || !surface) return;
      clearError();
      const fix = await findFreshFix();
      if (!fix) return revealProblem('size');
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
        subtitle={<SheetSubtitle {...statusLine} />}
      />
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        onLayout={() => isNoteFocused && scrollToField('note')}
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
          <View
            onLayout={({ nativeEvent }) => (fieldOffsets.current.surface = nativeEvent.layout.y)}
          >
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
          </View>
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
          <View onLayout={({ nativeEvent }) => (fieldOffsets.current.note = nativeEvent.layout.y)}>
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
