import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/format/useFormatter';
import { getDistanceMeters, type BoundingBox, type Coordinates } from '@/geo/coordinates';
import { applyOffset } from '@/geo/offset';
import { IconBadge } from '@/ui/IconBadge';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';

import { formatReportTitle, getCellPoint } from '../descriptors';
import { useServerNow } from '../hooks/useServerNow';
import { useVisibleReports } from '../hooks/useVisibleReports';
import { getReportGroupHref } from '../reportLinks';

const RADIUS_METERS = 25_000;
const MAX_ROW_COUNT = 3;

function getSearchBounds(point: Coordinates): BoundingBox {
  const southWest = applyOffset(point, { east: -RADIUS_METERS, north: -RADIUS_METERS });
  const northEast = applyOffset(point, { east: RADIUS_METERS, north: RADIUS_METERS });
  return { west: southWest.lon, south: southWest.lat, east: northEast.lon, north: northEast.lat };
}

/** The newest shore reports within 25 km of `point`; nothing when there are none. */
export function NearbyReports({ point }: { point: Coordinates }) {
  const { t } = useTranslation();
  const { formatAge, formatDistance } = useFormatter();
  const serverNow = useServerNow();
  const reports = useVisibleReports(getSearchBounds(point)).filter(
    (report) => getDistanceMeters(point, getCellPoint(report)) <= RADIUS_METERS,
  );
  if (reports.length === 0) return null;

  const reportIds = reports.map(({ id }) => id);
  const openReport = (id: string) => router.push(getReportGroupHref(id, reportIds));
  const firstUnlistedId = reportIds[MAX_ROW_COUNT];

  return (
    <Section title={t('reports.nearby.title')}>
      <ListGroup>
        {reports.slice(0, MAX_ROW_COUNT).map((report) => {
          const title = formatReportTitle(t, report);
          const age = formatAge(new Date(report.createdAt), serverNow);
          const distance = formatDistance(getDistanceMeters(point, getCellPoint(report)));
          return (
            <ListRow
              key={report.id}
              leading={<IconBadge icon="report" color="report" />}
              title={title}
              subtitle={t('reports.nearby.subtitle', { age: age.text, distance: distance.text })}
              label={t('reports.nearby.label', {
                title,
                age: age.spoken,
                distance: distance.spoken,
              })}
              onPress={() => openReport(report.id)}
            />
          );
        })}
        {firstUnlistedId && (
          <ListRow
            leading={<IconBadge icon="clock" color="secondaryText" />}
            title={t('reports.nearby.earlier', { count: reports.length - MAX_ROW_COUNT })}
            onPress={() => openReport(firstUnlistedId)}
          />
        )}
      </ListGroup>
    </Section>
  );
}
