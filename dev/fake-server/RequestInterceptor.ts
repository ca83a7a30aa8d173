import type { HonoRequest } from "hono";

import type { ErrorBody } from "@/api/generated";

import { ApiError, type ErrorStatus, GENERAL_CODE_BY_STATUS } from "./errors";

/** A method and path in which `*` matches any text: `GET /stores`, `POST /visits/*`, `*`. */
export type RoutePattern = string;

export interface LoggedRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  /** Names are in lower case. */
  headers: Record<string, string>;
  /** The parsed JSON body, if there is one. */
  body: unknown;
  /** Null until the request is answered; 0 if the reply was dropped. */
  status: number | null;
}

export interface RuleOptions {
  /** How many matching requests the rule affects. By default, all. */
  count?: number;
}

type RemoveRule = () => void;
type RuleHandler = (request: LoggedRequest, next: () => Promise<Response>) => Promise<Response>;
type ReplyFactory<Body> = (request: LoggedRequest) => Body | Response | Promise<Body | Response>;

interface Rule {
  route: RoutePattern;
  remainingCount: number;
  handleRequest: RuleHandler;
}

function matchesRoute({ method, path }: LoggedRequest, route: RoutePattern): boolean {
  return new RegExp(`^${route.replaceAll("*", ".*")}$`).test(`${method} ${path}`);
}

/** Logs requests and alters their handling. The newest matching rule applies. */
export class RequestInterceptor {
  private readonly requests: LoggedRequest[] = [];
  private rules: Rule[] = [];

  getRequests(route: RoutePattern = "*"): LoggedRequest[] {
    return this.requests.filter((request) => matchesRoute(request, route));
  }

  delayRequests(route: RoutePattern, delayMs: number, options?: RuleOptions): RemoveRule {
    return this.addRule(route, options, async (_request, next) => {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      return next();
    });
  }

  /** Suspends matching requests, unprocessed, until the returned function is called. */
  suspendRequests(route: RoutePattern, options?: RuleOptions): RemoveRule {
    const resumeCallbacks: (() => void)[] = [];
    const removeRule = this.addRule(route, options, async (_request, next) => {
      await new Promise<void>((resolve) => resumeCallbacks.push(resolve));
      return next();
    });
    return () => {
      removeRule();
      resumeCallbacks.forEach((resumeRequest) => resumeRequest());
    };
  }

  /** Answers with an API error, without processing the request. */
  failRequests(
    route: RoutePattern,
    status: ErrorStatus,
    options: RuleOptions & Partial<Pick<ErrorBody, "code" | "details">> = {},
  ): RemoveRule {
    const { code = GENERAL_CODE_BY_STATUS[status], details } = options;
    const error = new ApiError(status, code, `Simulated failure of ${route}`, details);
    return this.addRule(route, options, async () => error.toResponse());
  }

  /** Processes the request, then breaks the connection instead of answering. */
  dropReplies(route: RoutePattern, options?: RuleOptions): RemoveRule {
    return this.addRule(route, options, async (_request, next) => {
      await next();
      return Response.error();
    });
  }

  /** Answers 200 with a JSON body. A function may also return a whole `Response`. */
  overrideRoute<Body extends object>(
    route: RoutePattern,
    reply: Body | ReplyFactory<Body>,
    options?: RuleOptions,
  ): RemoveRule {
    return this.addRule(route, options, async (request) => {
      const result = typeof reply === "function" ? await reply(request) : reply;
      return result instanceof Response ? result : Response.json(result);
    });
  }

  clearRules(): void {
    this.rules = [];
  }

  protected async interceptRequest(
    honoRequest: HonoRequest,
    next: () => Promise<Response>,
  ): Promise<Response> {
    const { method, path, raw } = honoRequest;
    const hasJsonBody = raw.body && honoRequest.header("Content-Type") === "application/json";
    const request: LoggedRequest = {
      method,
      path,
      query: { ...honoRequest.query() },
      headers: { ...honoRequest.header() },
      body: hasJsonBody ? JSON.parse(await honoRequest.text()) : undefined,
      status: null,
    };
    this.requests.push(request);
    const rule = this.rules.findLast(
      ({ route, remainingCount }) => remainingCount > 0 && matchesRoute(request, route),
    );
    if (rule) rule.remainingCount -= 1;
    const response = await (rule ? rule.handleRequest(request, next) : next());
    request.status = response.status;
    return response;
  }

  private addRule(
    route: RoutePattern,
    options: RuleOptions | undefined,
    handleRequest: RuleHandler,
  ): RemoveRule {
    const rule = { route, remainingCount: options?.count ?? Infinity, handleRequest };
    this.rules.push(rule);
    return () => {
      rule.remainingCount = 0;
    };
  }
}
