import { useFormatter } from '@/format/useFormatter';
import type { Place, PlaceKind } from '@/places/placeTable';
import { IconBadge } from '@/ui/IconBadge';
import type { IconName } from '@/ui/icons';
import { ListRow } from '@/ui/ListRow';

import type { ResultRowProps } from './ResultSection';

const ICONS_BY_KIND: Partial<Record<PlaceKind, IconName>> = {
  island: 'land',
  islands: 'land',
  cape: 'land',
  region: 'map',
  sea: 'waves',
};

export function PlaceRow({ item: place, onOpen }: ResultRowProps<Place>) {
  const { t } = useFormatter();
  const { kind, name, region, country } = place;
  const isTown = kind === 'town' || kind === 'neighborhood' || kind === 'shore';
  const kindLabel = isTown ? '' : t(`search.placeKinds.${kind}`);
  const repeatsName = region === country || (!isTown && region === name);
  const area = [repeatsName ? '' : region, country].filter(Boolean).join(', ');

  return (
    <ListRow
      leading={<IconBadge icon={ICONS_BY_KIND[kind] ?? 'place'} />}
      title={name}
      subtitle={[kindLabel, area].filter(Boolean).join(' · ')}
      trailing={null}
      onPress={() => onOpen({ kind: 'place', place })}
    />
  );
}
