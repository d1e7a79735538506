import type { Method, TestClient } from '../support/testClient';
import type { RouteFixture } from './fixture';
import { MEMBER_ROUTES } from './memberRoutes';
import { OWNER_ROUTES } from './ownerRoutes';
import { PUBLIC_ROUTES } from './publicRoutes';
import { STAFF_ROUTES } from './staffRoutes';
import type { RouteCases } from './types';

const CASES_BY_RULE = {
  public: PUBLIC_ROUTES,
  member: MEMBER_ROUTES,
  owner: OWNER_ROUTES,
  staff: STAFF_ROUTES,
};

/** Text after a name's URL only distinguishes the cases of one route. */
export function listRouteCases(casesByRule: Record<string, RouteCases>) {
  return Object.entries(casesByRule).flatMap(([rule, cases]) =>
    Object.entries(cases).map(([name, describeRequest]) => ({
      name,
      rule,
      async prepareRequest(fixture: RouteFixture) {
        const [method, pattern] = name.split(' ') as [Method, string];
        const { parameter = '', query, body, headers, caller } = await describeRequest(fixture);
        const url = `${pattern.replace(/:\w+|\*/, parameter)}?${new URLSearchParams(query)}`;
        return {
          url,
          body,
          caller: caller ?? (rule === 'staff' ? fixture.staff : fixture.member),
          sendRequest: (client: TestClient, extraHeaders?: Record<string, string>) =>
            client.sendRequest(method, url, body, { ...headers, ...extraHeaders }),
        };
      },
    })),
  );
}

/** A valid request and an access rule for every route. accessControl.test.ts keeps it complete. */
export const ROUTE_CASES = listRouteCases(CASES_BY_RULE);

export type RouteCase = (typeof ROUTE_CASES)[number];
