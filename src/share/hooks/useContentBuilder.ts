import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/format/useFormatter';

import { createContentBuilder } from '../cardContent';

export function useContentBuilder() {
  return createContentBuilder(useTranslation().t, useFormatter());
}
