import type { ProblemCode } from '@/api/types';

import { createCell, createGrid, getValidTime } from './fixtures';

type Handler = (call: { url: URL; request: Request }) => unknown;

export function createProblemResponse(status: number, code: ProblemCode): Response {
  return Response.json({ status, code, title: code, detail: code }, { status });
}

/** A server whose routes a test can replace. A handler returns a Response or a JSON body. */
export function createFakeApi() {
  const handlers = new Map<string, Handler>([
    ['GET /grid', ({ url }) => createGrid(url.searchParams.get('time') ?? undefined)],
    ['GET /textures/:cycle/:hour/:name', ({ url }) => new Response(url.pathname)],
    ['GET /cell', () => createCell()],
    [
      'GET /forecast',
      () => ({
        steps: Array.from({ length: 49 }, (_, index) =>
          createCell({ validTime: getValidTime(index) }),
        ),
      }),
    ],
    ['GET /buoys', () => ({ buoys: [] })],
    ['GET /reports', () => ({ reports: [], serverTime: new Date().toISOString() })],
  ]);

  const api = {
    isReachable: true,
    /** Each request as "GET /path?query". */
    requests: [] as string[],

    /** `route` is a method and a path with `:name` placeholders, such as "GET /reports/:id". */
    setHandler: (route: string, handler: Handler) => void handlers.set(route, handler),

    countRequests: (prefix: string) =>
      api.requests.filter((line) => line.startsWith(prefix)).length,

    async fetch(request: Request): Promise<Response> {
      const url = new URL(request.url);
      api.requests.push(`${request.method} ${url.pathname}${url.search}`);
      if (!api.isReachable) throw new TypeError('Network request failed');

      const [, handler] =
        [...handlers].find(([route]) =>
          new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}$`).test(
            `${request.method} ${url.pathname}`,
          ),
        ) ?? [];
      const result = handler
        ? await handler({ url, request })
        : createProblemResponse(404, 'not_found');
      return result instanceof Response ? result : Response.json(result);
    },
  };
  return api;
}
