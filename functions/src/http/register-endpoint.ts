import { json, type Request, type Router } from 'express';
import type { z } from 'zod';
import { DEFAULT_MAX_BODY_BYTES, type Endpoint, type EndpointAccess } from '@/domain/api/endpoint';
import { assertLimit } from '@/domain/errors/assert-limit';
import type { ServerContext } from '../server-context';
import { assertFormatVersion } from './assert-format-version';
import { identifyCaller, type Caller } from './caller';
import { parseInput } from './parse-input';

// Cloud Functions parses the body before Express runs and keeps the bytes in `rawBody`, so the
// limit of `json()` alone would not apply in production.
function assertBodySize(request: Request & { rawBody?: Buffer }, maxBodyBytes: number): void {
  const bodyBytes = request.rawBody?.length ?? Number(request.get('content-length') ?? 0);
  assertLimit('request-too-large', 'bodyBytes', bodyBytes, maxBodyBytes);
}

/** Adds a POST route that checks the body size, the caller and the schema before `handleRequest`. */
export type AddEndpoint = <
  RequestSchema extends z.ZodType,
  ResponseSchema extends z.ZodType,
  Access extends EndpointAccess,
>(
  endpoint: Endpoint<RequestSchema, ResponseSchema, Access>,
  handleRequest: (
    body: z.output<RequestSchema>,
    caller: Caller<Access>,
  ) => Promise<z.input<ResponseSchema>>,
) => void;

export function bindAddEndpoint(router: Router, context: ServerContext): AddEndpoint {
  return (endpoint, handleRequest) => {
    const { path, access, requestSchema, maxBodyBytes = DEFAULT_MAX_BODY_BYTES } = endpoint;
    router.post(
      path,
      (request, _response, next) => {
        assertBodySize(request, maxBodyBytes);
        next();
      },
      json({ limit: maxBodyBytes }),
      async (request, response) => {
        const caller = await identifyCaller(context, request, access);
        if (endpoint.formatVersion !== undefined) {
          assertFormatVersion(request.body, endpoint.formatVersion);
        }
        response.json(await handleRequest(parseInput(requestSchema, request.body), caller));
      },
    );
  };
}
