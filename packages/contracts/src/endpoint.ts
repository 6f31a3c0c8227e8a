import type * as z from 'zod';

/**
 * Who may call. `member` and `projectAdmin` concern the project that owns the record in the path:
 * anyone with access to it, or super admins alone.
 */
export type Access = 'public' | 'user' | 'superAdmin' | 'member' | 'projectAdmin' | 'platform';

/** One route, declared once for the server, the app's client and the OpenAPI document. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Absent when the answer is 204. */
  response?: z.ZodType;
  /** Answers 201. */
  creates?: true;
  /** A repeat of a creating call answers 200 with the record already stored. */
  repeatable?: true;
  /** Takes a multipart `file` instead of JSON. */
  takesFile?: true;
  /** Exempt from the rule that an archived project is read-only. */
  worksWhenArchived?: true;
}

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E['path']>, string>;
export type QueryOf<E extends Endpoint> = E extends { query: infer S } ? z.output<S> : undefined;
export type BodyOf<E extends Endpoint> = E extends { body: infer S } ? z.output<S> : undefined;
export type ResponseOf<E extends Endpoint> = E extends { response: infer S }
  ? z.output<S>
  : undefined;

/** What a caller passes: the path's parameters, with the query and body where there is one. */
export type RequestOf<E extends Endpoint> = ParamsOf<E> &
  (E extends { query: infer S } ? { query?: z.input<S> } : unknown) &
  (E extends { body: infer S } ? { body: z.input<S> } : unknown);
