import {
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ComponentRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet } from 'react-native';

import { savedStore } from '@/saved/savedStore';
import { Notice } from '@/ui/Notice';
import { useSheetContentStyle } from '@/ui/Sheet';
import { SheetHeader } from '@/ui/SheetHeader';
import { CARD_GAP } from '@/ui/theme';

import { useOpenDestination } from '../hooks/useOpenDestination';
import { useSearchIndex } from '../hooks/useSearchIndex';
import { findResults, getFirstDestination } from '../searchResults';
import { SearchField } from './SearchField';
import { SearchResultList } from './SearchResultList';
import { SearchStart } from './SearchStart';

function hasNoSubjects(): boolean {
  return savedStore.state.saved.length === 0 && savedStore.state.recent.length === 0;
}

export function SearchScreen() {
  const { t } = useTranslation();
  const contentStyle = useSheetContentStyle();
  const index = useSearchIndex();
  const { openDestination, hasFailed } = useOpenDestination();
  // The keyboard would cover the saved and recent rows.
  const [shouldFocusField] = useState(hasNoSubjects);
  const [text, setText] = useState('');
  const query = text.trim();
  // The field echoes a keystroke first; the rows follow in an interruptible render.
  const shownQuery = useDeferredValue(query);

  const isIndexing = index.placeStatus === 'pending';
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const earlyQueryRef = useRef<string | null>(null);

  function changeText(newText: string) {
    setText(newText);
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  function openFirstResult() {
    earlyQueryRef.current = isIndexing ? query : null;
    if (isIndexing || query === '') return;
    const destination = getFirstDestination(findResults(index.sources, query));
    if (destination) openDestination(destination);
  }

  // Return that was pressed before the place index was built takes effect afterward.
  const resumeEarlyQuery = useEffectEvent(() => {
    if (earlyQueryRef.current === query) openFirstResult();
  });
  useEffect(() => resumeEarlyQuery(), [isIndexing]);

  return (
    // iOS insets the scroll view itself; Android draws edge to edge and does not resize the window.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={styles.screen}
    >
      <SheetHeader title={t('search.title')} />
      <SearchField
        value={text}
        autoFocus={shouldFocusField}
        onChangeText={changeText}
        onSubmitEditing={openFirstResult}
      />
      <ScrollView
        ref={scrollViewRef}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, styles.content]}
      >
        {hasFailed && <Notice icon="warning" color="error" text={t('search.openFailed')} />}
        {shownQuery === '' ? (
          <SearchStart onOpen={openDestination} onChooseExample={changeText} />
        ) : (
          <SearchResultList query={shownQuery} index={index} onOpen={openDestination} />
        )}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: CARD_GAP, paddingTop: 8 },
});
