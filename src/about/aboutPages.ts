import { AttributionsPage } from './components/AttributionsPage';
import { PrivacyPage } from './components/PrivacyPage';
import { SafetyPage } from './components/SafetyPage';
import { WavesPage } from './components/WavesPage';

/** In menu order. `name` is the route's `page` parameter and the key of the page's strings. */
export const ABOUT_PAGES = [
  { name: 'waves', icon: 'waves', color: 'accent', Content: WavesPage },
  { name: 'safety', icon: 'warning', color: 'warning', Content: SafetyPage },
  { name: 'privacy', icon: 'lock', color: 'success', Content: PrivacyPage },
  { name: 'attributions', icon: 'map', color: 'groundswell', Content: AttributionsPage },
] as const;
