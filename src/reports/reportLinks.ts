import { getReportHref } from '@/map/sheetLinks';

/** Opens Report Detail at `id`, with a pager through `groupIds`. */
export function getReportGroupHref(id: string, groupIds: readonly string[]) {
  return { ...getReportHref(id), params: { id, group: groupIds.join(',') } };
}

/** Opens New Report with the content of a failed entry, which it then replaces. */
export function getReverifyHref(entryId: string) {
  return { pathname: '/report/new', params: { entryId } } as const;
}
