import { createContext, use } from 'react';
import { proxy, useSnapshot } from 'valtio';

/** The search field's text is a store, so that a keystroke renders its readers and not the screen. */
export function createQueryStore() {
  const state = proxy({ text: '' });
  return {
    state,
    setText(text: string) {
      state.text = text;
    },
  };
}

export const QueryStoreContext = createContext(createQueryStore());

export function useQueryText(): string {
  // A controlled input needs its value in the same tick.
  return useSnapshot(use(QueryStoreContext).state, { sync: true }).text;
}
