import type { TestUser } from '../support/testServer';
import type { RouteFixture } from './fixture';

export interface RouteRequest {
  /** The value of the route's path parameter. */
  parameter?: string;
  query?: Record<string, string>;
  body?: object;
  headers?: Record<string, string>;
  /** Default the fixture's `member`, or `staff` for a staff route. */
  caller?: TestUser;
}

/** For each `<method> <url>`, a function that prepares a request that succeeds, on every call. */
export type RouteCases = Record<
  string,
  (fixture: RouteFixture) => RouteRequest | Promise<RouteRequest>
>;
