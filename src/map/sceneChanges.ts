import type { MapScene } from './messages';

/** Returns the fields of `next` that differ by identity, or null when none does. */
export function getSceneChanges(previous: MapScene, next: MapScene): Partial<MapScene> | null {
  const changedEntries = Object.entries(next).filter(
    ([key, value]) => value !== previous[key as keyof MapScene],
  );
  return changedEntries.length > 0 ? Object.fromEntries(changedEntries) : null;
}
