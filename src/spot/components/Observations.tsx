import { useTranslation } from 'react-i18next';

import { ModelComparisonRow } from '@/buoys/components/ModelComparisonRow';
import { NearestBuoyTile } from '@/buoys/components/NearestBuoyTile';
import { WaterTemperatureTile } from '@/buoys/components/WaterTemperatureTile';
import type { Coordinates } from '@/geo/coordinates';
import { NearbyReports } from '@/reports/components/NearbyReports';
import { Section } from '@/ui/Section';
import { TileRow } from '@/ui/StatTile';

/** What buoys and people see now. Unlike the rest of the sheet, it ignores the selected hour. */
export function Observations({ point }: { point: Coordinates }) {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('spot.observations')}>
        <TileRow>
          <NearestBuoyTile point={point} />
          <WaterTemperatureTile point={point} />
        </TileRow>
      </Section>
      <ModelComparisonRow point={point} />
      <NearbyReports point={point} />
    </>
  );
}
