import { useDeferredValue, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';

import { savedStore } from '@/saved/savedStore';
import { Notice } from '@/ui/Notice';
import { SheetHeader } from '@/ui/SheetHeader';
import { SCREEN_MARGIN } from '@/ui/theme';

import { useOpenDestination } from '../hooks/useOpenDestination';
import { useSearchIndex } from '../hooks/useSearchIndex';
import { createQueryStore, QueryStoreContext } from '../queryText';
import { findResults, getFirstDestination } from '../searchResults';
import { SearchField } from './SearchField';
import { SearchPane } from './SearchPane';
import { SearchResultList } from './SearchResultList';
import { SearchStart } from './SearchStart';

function hasNoSubjects(): boolean {
  return savedStore.state.saved.length === 0 && savedStore.state.recent.length === 0;
}

export function SearchScreen() {
  const { t } = useTranslation();
  const index = useSearchIndex();
  const { openDestination, hasFailed } = useOpenDestination();
  // The keyboard would cover the saved and recent rows.
  const [shouldFocusField] = useState(hasNoSubjects);
  const [queryStore] = useState(createQueryStore);
  // The hidden result rows mount after the first paint, and before the first keystroke.
  const hasPainted = useDeferredValue(true, false);

  const isIndexing = index.placeStatus === 'pending';
  const earlyQueryRef = useRef<string | null>(null);

  function openFirstResult() {
    const query = queryStore.state.text.trim();
    earlyQueryRef.current = isIndexing ? query : null;
    if (isIndexing || query === '') return;
    const destination = getFirstDestination(findResults(index.sources, query));
    if (destination) openDestination(destination);
  }

  // Return that was pressed before the place index was built takes effect afterward.
  const resumeEarlyQuery = useEffectEvent(() => {
    if (earlyQueryRef.current === queryStore.state.text.trim()) openFirstResult();
  });
  useEffect(() => resumeEarlyQuery(), [isIndexing]);

  return (
    <QueryStoreContext value={queryStore}>
      {/* iOS insets the scroll view itself; Android draws edge to edge and does not resize the window. */}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={Platform.OS === 'android'}
        style={styles.fill}
      >
        <SheetHeader title={t('search.title')} />
        <SearchField
          autoFocus={shouldFocusField}
          onChangeText={queryStore.setText}
          onSubmitEditing={openFirstResult}
        />
        {hasFailed && (
          <View style={styles.notice}>
            <Notice icon="warning" color="error" text={t('search.openFailed')} />
          </View>
        )}
        <View style={styles.fill}>
          <SearchPane shownWhen="empty">
            <SearchStart onOpen={openDestination} onChooseExample={queryStore.setText} />
          </SearchPane>
          <SearchPane shownWhen="typed">
            {hasPainted && <SearchResultList index={index} onOpen={openDestination} />}
          </SearchPane>
        </View>
      </KeyboardAvoidingView>
    </QueryStoreContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  notice: { marginHorizontal: SCREEN_MARGIN, marginTop: 8 },
});
