import { getApiClient, unwrapResponse } from '@/api/client';
import { ApiError, hasProblemCode } from '@/api/errors';
import type { ProblemCode, Report, ReportSubmission } from '@/api/types';
import type { Services } from '@/platform/services';

export type RefusalReason = 'notAtShore' | 'lowAccuracy' | 'staleFix' | 'rateLimited' | 'invalid';

const REFUSAL_REASONS: Partial<Record<ProblemCode, RefusalReason>> = {
  not_at_shore: 'notAtShore',
  low_accuracy: 'lowAccuracy',
  stale_fix: 'staleFix',
  rate_limited: 'rateLimited',
};

/** `unanswered` leaves open whether the report was published. */
export type PostResult =
  | { status: 'posted'; report: Report }
  | { status: 'refused'; reason: RefusalReason }
  | { status: 'unanswered' };

export async function postReport(services: Services, body: ReportSubmission): Promise<PostResult> {
  try {
    const call = getApiClient(services).POST('/reports', { body });
    // The token must not reach the stores that hold reports.
    const { deleteToken: _deleteToken, ...report } = await unwrapResponse(call);
    return { status: 'posted', report };
  } catch (error) {
    // An error without a code comes from a proxy, which does not know what the server did.
    if (!(error instanceof ApiError) || error.code === null || error.status >= 500) {
      return { status: 'unanswered' };
    }
    return { status: 'refused', reason: REFUSAL_REASONS[error.code] ?? 'invalid' };
  }
}

/** Resolves to null when the report has expired, was deleted or never existed. */
export async function fetchReport(services: Services, id: string): Promise<Report | null> {
  try {
    const params = { path: { id } };
    return await unwrapResponse(getApiClient(services).GET('/reports/{id}', { params }));
  } catch (error) {
    if (hasProblemCode(error, 'not_found')) return null;
    throw error;
  }
}

/** Resolves to true once the server no longer has the report. */
export async function deleteReport(
  services: Services,
  id: string,
  deleteToken: string,
): Promise<boolean> {
  const request = { params: { path: { id } }, headers: { Authorization: `Bearer ${deleteToken}` } };
  try {
    await unwrapResponse(getApiClient(services).DELETE('/reports/{id}', request));
    return true;
  } catch (error) {
    return hasProblemCode(error, 'not_found');
  }
}
