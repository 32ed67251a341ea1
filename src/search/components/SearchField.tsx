import { useRef, type ComponentRef } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useFormatter } from '@/format/useFormatter';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { useTextStyle } from '@/ui/Text';
import { createThemedStyles, ROUND_RADIUS, SCREEN_MARGIN, usePalette } from '@/ui/theme';

import { useQueryText } from '../queryText';

const MAX_QUERY_LENGTH = 80;

interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  onChangeText: (text: string) => void;
}

export function SearchField({ onChangeText, ...props }: SearchFieldProps) {
  const { t } = useFormatter();
  const styles = useStyles();
  const { secondaryText } = usePalette();
  const { fontSize } = useTextStyle('headline', 1.2);
  const text = useQueryText();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);

  function clearText() {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.field}>
      <TextInput
        ref={inputRef}
        value={text}
        onChangeText={onChangeText}
        role="searchbox"
        aria-label={t('search.placeholder')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={secondaryText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="search"
        submitBehavior="submit"
        allowFontScaling={false}
        style={[styles.input, text !== '' && styles.inputWithText, { fontSize }]}
        {...props}
      />
      <View style={styles.icon}>
        <Icon name="search" size={20} color="secondaryText" />
      </View>
      <View style={text === '' ? styles.hidden : styles.clearButton}>
        <IconButton
          icon={<Icon name="close" size={18} color="secondaryText" />}
          label={t('search.clear')}
          background={null}
          onPress={clearText}
        />
      </View>
    </View>
  );
}

// The input fills the capsule, so that a tap anywhere on it gives the focus.
const useStyles = createThemedStyles((palette) =>
  StyleSheet.create({
    field: { marginHorizontal: SCREEN_MARGIN, marginBottom: 4, justifyContent: 'center' },
    input: {
      height: 46,
      paddingLeft: 42,
      paddingRight: 12,
      borderRadius: ROUND_RADIUS,
      backgroundColor: palette.controlFill,
      color: palette.text,
    },
    inputWithText: { paddingRight: 44 },
    icon: { position: 'absolute', left: 14, pointerEvents: 'none' },
    clearButton: { position: 'absolute', right: 2 },
    hidden: { display: 'none' },
  }),
);
