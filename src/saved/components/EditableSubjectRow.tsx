import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, TextInput, View } from 'react-native';

import { useShowsRowBadges } from '@/ui/DecorativeBadges';
import { playSelectionHaptic } from '@/ui/haptics';
import { IconButton } from '@/ui/IconButton';
import { Text, useTextStyle } from '@/ui/Text';
import { CHIP_RADIUS, createThemedStyles, TOUCH_TARGET_SIZE, usePalette } from '@/ui/theme';

import { useNamesakePosition } from '../hooks/useNamesakePosition';
import { removeSubject, renameSubject } from '../savedStore';
import type { Subject } from '../subject';
import { SavedBadge } from './SavedBadge';

const MAX_NAME_LENGTH = 60;

/** Each keystroke is stored, so that closing Search loses nothing. A blank field keeps the old name. */
export function EditableSubjectRow({ subject }: { subject: Subject }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { fontSize, fontWeight } = useTextStyle('headline', 1.5);
  const [originalName] = useState(subject.name);
  // Kept while the name is edited, so that the row does not change its height.
  const [position] = useState(useNamesakePosition(subject));
  const showsBadge = useShowsRowBadges();
  const [text, setText] = useState(subject.name);

  function changeName(newText: string) {
    setText(newText);
    renameSubject(subject, newText.trim() || originalName);
  }

  function removeRow() {
    playSelectionHaptic();
    AccessibilityInfo.announceForAccessibility(t('saved.removed', { name: subject.name }));
    removeSubject(subject);
  }

  return (
    <View style={styles.row}>
      {showsBadge && (
        <View style={styles.badge}>
          <SavedBadge kind={subject.kind} />
        </View>
      )}
      <View style={styles.field}>
        <TextInput
          aria-label={t('saved.rename', {
            name: [originalName, position?.spoken].filter(Boolean).join(', '),
          })}
          value={text}
          onChangeText={changeName}
          placeholder={originalName}
          placeholderTextColor={palette.secondaryText}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          allowFontScaling={false}
          style={[styles.input, { fontSize, fontWeight }]}
        />
        {position !== null && (
          <Text variant="caption" color="secondaryText" maxScale={1.5} style={styles.position}>
            {position.text}
          </Text>
        )}
      </View>
      <IconButton
        icon="delete"
        color="error"
        background={null}
        label={t('saved.remove', { name: subject.name })}
        onPress={removeRow}
      />
    </View>
  );
}

const useStyles = createThemedStyles((palette) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      gap: 6,
      paddingLeft: 14,
      paddingRight: 6,
      paddingVertical: 6.5,
    },
    field: { flex: 1 },
    badge: { height: TOUCH_TARGET_SIZE, justifyContent: 'center', marginRight: 6 },
    position: { marginLeft: 12, marginTop: 2 },
    input: {
      minHeight: TOUCH_TARGET_SIZE,
      paddingHorizontal: 12,
      borderRadius: CHIP_RADIUS,
      backgroundColor: palette.sheet,
      color: palette.text,
    },
  }),
);
