import { router, type Href } from 'expo-router';

/** The map stays usable under a sheet, so what it opens replaces any sheet that is open. */
export function openFromMap(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.push(href);
}
