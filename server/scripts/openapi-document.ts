import {
  OpenApiGeneratorV31,
  type ResponseConfig,
  type RouteConfig,
} from "@asteasolutions/zod-to-openapi";
import type { z } from "zod";

import { type ErrorCode, HTTP_STATUS_BY_ERROR_CODE } from "../src/core/errors.ts";
import { errorResponseSchema, healthResponseSchema } from "../src/schemas/common.ts";
import {
  flightActivityPropsSchema,
  followParamsSchema,
  followRequestSchema,
  followResponseSchema,
} from "../src/schemas/follow.ts";
import { lookupQuerySchema, lookupResponseSchema } from "../src/schemas/lookup.ts";
import { pathParamsSchema, pathResponseSchema } from "../src/schemas/path.ts";

const COMMON_ERRORS: ErrorCode[] = ["invalid_request", "rate_limited", "database_unavailable"];
const LOOKUP_ERRORS: ErrorCode[] = [
  ...COMMON_ERRORS,
  "upstream_failed",
  "upstream_budget_exhausted",
  "upstream_timeout",
];

function describeJson(description: string, schema: z.ZodType): ResponseConfig {
  return { description, content: { "application/json": { schema } } };
}

function describeErrors(codes: ErrorCode[]): RouteConfig["responses"] {
  const responses: RouteConfig["responses"] = {};
  for (const status of new Set(codes.map((code) => HTTP_STATUS_BY_ERROR_CODE[code]))) {
    const statusCodes = codes.filter((code) => HTTP_STATUS_BY_ERROR_CODE[code] === status);
    responses[status] = describeJson(statusCodes.join(", "), errorResponseSchema);
  }
  return responses;
}

const ROUTES: RouteConfig[] = [
  {
    method: "get",
    path: "/health",
    operationId: "getHealth",
    summary: "Check that the server reaches its database",
    security: [],
    responses: {
      200: describeJson("Healthy", healthResponseSchema),
      ...describeErrors(["database_unavailable"]),
    },
  },
  {
    method: "get",
    path: "/lookup",
    operationId: "lookUpFlight",
    summary: "List the legs of a flight number on a date",
    request: { query: lookupQuerySchema },
    responses: {
      200: describeJson("The matching legs", lookupResponseSchema),
      ...describeErrors(LOOKUP_ERRORS),
    },
  },
  {
    method: "get",
    path: "/path/{lookupId}",
    operationId: "getPath",
    summary: "Get the path that a landed leg flew",
    request: { params: pathParamsSchema },
    responses: {
      200: describeJson("The path, and the leg with its latest times", pathResponseSchema),
      ...describeErrors([...LOOKUP_ERRORS, "leg_not_found", "flight_not_landed", "path_not_found"]),
    },
  },
  {
    method: "post",
    path: "/follow",
    operationId: "saveFollow",
    summary: "Follow a leg, or set a push token of an existing follow (idempotent)",
    request: {
      body: { required: true, content: { "application/json": { schema: followRequestSchema } } },
    },
    responses: {
      200: describeJson("The follow", followResponseSchema),
      ...describeErrors([
        ...LOOKUP_ERRORS,
        "leg_not_found",
        "flight_ended",
        "follow_limit_reached",
        "payload_too_large",
      ]),
    },
  },
  {
    method: "get",
    path: "/follow/{flightId}",
    operationId: "getFollow",
    summary: "Get the status of a flight that this install follows",
    request: { params: followParamsSchema },
    responses: {
      200: describeJson("The follow", followResponseSchema),
      ...describeErrors([...COMMON_ERRORS, "follow_not_found"]),
    },
  },
  {
    method: "delete",
    path: "/follow/{flightId}",
    operationId: "deleteFollow",
    summary: "Delete a follow of this install and its tokens (idempotent)",
    request: { params: followParamsSchema },
    responses: {
      204: { description: "This install does not follow the flight" },
      ...describeErrors(COMMON_ERRORS),
    },
  },
];

export function createOpenApiDocument(): object {
  const generator = new OpenApiGeneratorV31([
    ...ROUTES.map((route) => ({ type: "route" as const, route })),
    { type: "schema", schema: flightActivityPropsSchema },
    {
      type: "component",
      componentType: "securitySchemes",
      name: "installId",
      component: {
        type: "apiKey",
        in: "header",
        name: "X-Install-Id",
        description: "A random UUID that the app generates once.",
      },
    },
  ]);
  return generator.generateDocument({
    openapi: "3.1.0",
    info: { title: "Overwing", version: "0.1.0" },
    security: [{ installId: [] }],
  });
}
