import { useSnapshot } from 'valtio';

import { createPersistedStore } from '@/storage/persistedStore';

import { findSubject, isSameSubject, type Subject } from './subject';

const MAX_RECENT_COUNT = 8;

interface SavedState {
  /** In the order of saving. */
  saved: Subject[];
  /** Newest first. */
  recent: Subject[];
}

export const savedStore = createPersistedStore<SavedState>({
  key: 'saved',
  createDefaults: () => ({ saved: [], recent: [] }),
});

const { state } = savedStore;

export function useSavedSubjects(): readonly Subject[] {
  return useSnapshot(state).saved;
}

/** Leaves out what is saved, which has a list of its own. */
export function useRecentSubjects(): readonly Subject[] {
  const { saved, recent } = useSnapshot(state);
  return recent.filter((subject) => !findSubject(saved, subject));
}

/** Returns the saved entry that `subject` counts as. Its `name` is the one that the user gave it. */
export function useSavedSubject(subject: Subject | null): Subject | undefined {
  const saved = useSavedSubjects();
  return subject ? findSubject(saved, subject) : undefined;
}

export function saveSubject(subject: Subject): void {
  if (!findSubject(state.saved, subject)) state.saved.push({ ...subject });
}

export function removeSubject(subject: Subject): void {
  const entry = findSubject(state.saved, subject);
  state.saved = state.saved.filter((candidate) => candidate !== entry);
}

export function renameSubject(subject: Subject, name: string): void {
  const entry = findSubject(state.saved, subject);
  if (entry) entry.name = name;
}

export function recordRecent(subject: Subject): void {
  const others = state.recent.filter((candidate) => !isSameSubject(candidate, subject));
  state.recent = [{ ...subject }, ...others].slice(0, MAX_RECENT_COUNT);
}

export function clearRecent(): void {
  state.recent = [];
}
