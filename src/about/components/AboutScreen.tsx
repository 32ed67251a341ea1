import { useTranslation } from 'react-i18next';

import { NotFoundSheet } from '@/ui/NotFoundSheet';
import { Sheet } from '@/ui/Sheet';

import { ABOUT_PAGES } from '../aboutPages';

export function AboutScreen({ pageName }: { pageName: string }) {
  const { t } = useTranslation();
  const page = ABOUT_PAGES.find(({ name }) => name === pageName);
  if (!page) return <NotFoundSheet />;
  return (
    <Sheet title={t(`about.${page.name}.title`)}>
      <page.Content />
    </Sheet>
  );
}
