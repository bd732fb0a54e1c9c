import type { Context } from 'hono';
import type { DescribeRouteOptions } from 'hono-openapi';
import type { InferType, Schema } from 'yup';
import type { Access } from './access.ts';

type OptionalSchema = Schema<unknown> | undefined;
type Value<Source> = Source extends Schema<unknown> ? InferType<Source> : void;

export interface Route<
  Principal = unknown,
  Params = OptionalSchema,
  Query = OptionalSchema,
  Headers = OptionalSchema,
  Body = OptionalSchema,
  Result = OptionalSchema,
> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access<Principal>;
  params?: Params;
  query?: Query;
  /** Keys are lower-case header names. */
  headers?: Headers;
  /** A JSON body. For other media types, read `http.req` and describe the body in `openApi`. */
  body?: Body;
  /** Default: 32 KiB. */
  maxBodyBytes?: number;
  /** Called before the body is read, and disposed after the handler. It bounds the large bodies in memory. */
  acquirePermit?(principal: Principal): Disposable;
  /** A JSON response. Without it, the status is 204 unless the handler returns a `Response`. */
  response?: Result;
  status?: 200 | 201 | 202;
  openApi?: DescribeRouteOptions;
  handleRequest(request: {
    principal: Principal;
    params: Value<Params>;
    query: Value<Query>;
    headers: Value<Headers>;
    body: Value<Body>;
    http: Context;
  }): NoInfer<Value<Result> | Response | Promise<Value<Result> | Response>>;
}

/** Infers the handler's input and output types from the route's schemas. */
export function defineRoute<
  Principal,
  Params extends OptionalSchema = undefined,
  Query extends OptionalSchema = undefined,
  Headers extends OptionalSchema = undefined,
  Body extends OptionalSchema = undefined,
  Result extends OptionalSchema = undefined,
>(route: Route<Principal, Params, Query, Headers, Body, Result>): Route {
  return route as Route;
}
