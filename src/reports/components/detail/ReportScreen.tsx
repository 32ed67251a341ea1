import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LoadError } from '@/ui/LoadError';
import { NotFoundSheet } from '@/ui/NotFoundSheet';
import { Sheet } from '@/ui/Sheet';
import { SheetSubtitle } from '@/ui/SheetHeader';
import { StateMessage } from '@/ui/StateMessage';
import { useBackToMapAction } from '@/ui/useBackToMapAction';

import { formatReportTitle, getCellPoint } from '../../descriptors';
import { useAreaOnMap } from '../../hooks/useAreaOnMap';
import { usePlaceName } from '../../hooks/usePlaceName';
import { useReportDetail, type ReportDetail } from '../../hooks/useReportDetail';
import { unhideReport } from '../../hiddenReportsStore';
import { GroupPager } from './GroupPager';
import { OwnReport } from './OwnReport';
import { PublicReport } from './PublicReport';
import { ReportSkeleton } from './ReportSkeleton';

const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

function ReportBody({ id, detail }: { id: string; detail: ReportDetail }) {
  const { t } = useTranslation();
  const backToMap = useBackToMapAction();
  switch (detail.kind) {
    case 'loading':
      return <ReportSkeleton />;
    case 'error':
      return <LoadError onRetry={detail.retry} />;
    case 'own':
      return <OwnReport key={id} entry={detail.report} />;
    case 'public':
      return <PublicReport report={detail.report} cachedDataMessage={detail.cachedDataMessage} />;
    case 'hidden':
      return (
        <StateMessage
          icon="hide"
          title={t('reports.detail.hidden.title')}
          message={t('reports.detail.hidden.message')}
          action={{ label: t('reports.detail.hidden.action'), onPress: () => unhideReport(id) }}
        />
      );
    case 'gone':
      return (
        <StateMessage
          icon="clock"
          title={t('reports.detail.gone.title')}
          message={t('reports.detail.gone.message')}
          action={backToMap}
        />
      );
  }
}

/** `groupIds` is null when the report was not opened from the map's current area. */
function ReportSheet({ id, groupIds }: { id: string; groupIds: string[] | null }) {
  const { t } = useTranslation();
  const detail = useReportDetail(id);
  const shown = 'report' in detail ? detail : null;
  const cell = shown && getCellPoint(shown.report);
  const placeName = usePlaceName(cell);
  useAreaOnMap(cell, groupIds === null);

  const fallbackTitle = detail.kind === 'loading' ? null : t('reports.detail.title');
  const place = placeName && t('reports.detail.place', { name: placeName });
  const formatSubtitle = (age: string) => [place, age].filter(Boolean).join(' · ');

  return (
    <Sheet
      title={shown ? formatReportTitle(t, shown.report) : fallbackTitle}
      subtitle={
        shown ? (
          <SheetSubtitle
            text={formatSubtitle(shown.age.text)}
            label={formatSubtitle(shown.age.spoken)}
          />
        ) : undefined
      }
    >
      {groupIds && groupIds.length > 1 && <GroupPager id={id} groupIds={groupIds} />}
      <ReportBody id={id} detail={detail} />
    </Sheet>
  );
}

export function ReportScreen() {
  const { id, group } = useLocalSearchParams<{ id: string; group?: string }>();
  if (!UUID_PATTERN.test(id)) return <NotFoundSheet />;
  const groupIds = String(group).split(',');
  return <ReportSheet id={id.toLowerCase()} groupIds={groupIds.includes(id) ? groupIds : null} />;
}
