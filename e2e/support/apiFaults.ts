import type { Route } from '@playwright/test';
import type { Phone } from './phone';

async function interceptRequests({ page }: Phone, path: RegExp, handler: (route: Route) => void) {
  const isMatch = (url: URL) => path.test(url.pathname);
  await page.route(isMatch, handler);
  return () => page.unroute(isMatch, handler);
}

/** Leaves matching requests unanswered. Returns a function that sends them on. */
export async function stallRequests(phone: Phone, path: RegExp) {
  const stalledRoutes: Route[] = [];
  const stopIntercepting = await interceptRequests(phone, path, route => {
    stalledRoutes.push(route);
  });
  return async () => {
    await Promise.allSettled(stalledRoutes.map(route => route.fallback()));
    await stopIntercepting();
  };
}

/** Answers matching requests with a 500. Returns a function that stops doing so. */
export function failRequests(phone: Phone, path: RegExp) {
  return interceptRequests(phone, path, route =>
    route.fulfill({
      status: 500,
      headers: { 'access-control-allow-origin': '*' },
      json: { code: 'internal_error' },
    }),
  );
}
