import { useTranslation } from 'react-i18next';

import { Badge } from '@/ui/Badge';
import type { Palette } from '@/ui/palette';

import type { SyncState } from '../logEntry';

const STATE_COLORS: Record<SyncState, keyof Palette> = {
  pending: 'warning',
  posted: 'success',
  failed: 'error',
  expired: 'secondaryText',
  private: 'accent',
};

export function SyncStateBadge({ syncState }: { syncState: SyncState }) {
  const { t } = useTranslation();
  return <Badge text={t(`logbook.state.${syncState}`)} color={STATE_COLORS[syncState]} />;
}
