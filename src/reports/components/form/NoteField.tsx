import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { Card } from '@/ui/Card';
import { Text, useTextStyle } from '@/ui/Text';
import { useIsLargeText, usePalette } from '@/ui/theme';

import { containsAddress, countGraphemes, MAX_NOTE_LENGTH, sanitizeNote } from '../../note';
import { FieldMessage } from './FieldMessage';

/** Holds 140 of the longest emoji, and bounds the time that sanitizing a long paste takes. */
const MAX_INPUT_CODE_UNITS = 2100;
const VERTICAL_PADDING = 12;

interface NoteFieldProps {
  value: string;
  error?: string;
  onChange: (value: string) => void;
  onFocusChange: (isFocused: boolean) => void;
}

export function NoteField({ value, error, onChange, onFocusChange }: NoteFieldProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const textStyle = useTextStyle('body');
  const isLargeText = useIsLargeText();
  const minHeight = 2 * VERTICAL_PADDING + textStyle.lineHeight * (isLargeText ? 3 : 2);
  const counts = { length: countGraphemes(sanitizeNote(value)), maxLength: MAX_NOTE_LENGTH };

  return (
    <>
      <Card style={[styles.card, !isLargeText && styles.row]}>
        <TextInput
          multiline
          aria-label={t('reports.form.note.label')}
          placeholder={t('reports.form.note.placeholder')}
          placeholderTextColor={palette.secondaryText}
          allowFontScaling={false}
          maxLength={MAX_INPUT_CODE_UNITS}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          value={value}
          onChangeText={onChange}
          onFocus={() => onFocusChange(true)}
          onBlur={() => onFocusChange(false)}
          style={[textStyle, styles.input, { minHeight, color: palette.text }]}
        />
        <Text
          variant="caption"
          color={error ? 'error' : 'secondaryText'}
          maxScale={1.3}
          aria-label={t('reports.form.note.spokenCount', counts)}
          style={styles.count}
        >
          {t('reports.form.note.count', counts)}
        </Text>
      </Card>
      {error && <FieldMessage text={error} color="error" />}
      {containsAddress(value) && (
        <FieldMessage text={t('reports.form.note.hasAddress')} color="warning" />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  row: { flexDirection: 'row' },
  input: {
    flexGrow: 1,
    flexShrink: 1,
    padding: 14,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
    textAlignVertical: 'top',
  },
  count: { alignSelf: 'flex-end', paddingRight: 14, paddingBottom: VERTICAL_PADDING },
});
