import { getReportHref } from '@/map/sheetLinks';

/** Opens Report Detail at `id`, with a pager through `groupIds`. */
export function getReportGroupHref(id: string, groupIds: readonly string[]) {
  return { ...getReportHref(id), params: { id, group: groupIds.join(',') } };
}
