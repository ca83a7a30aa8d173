import { type Context, Hono } from "hono";

import type { User } from "@/api/generated";

import type { State } from "./state";

export interface ApiEnvironment {
  Variables: { state: State; caller: User; sessionId: string };
}

export type ApiContext = Context<ApiEnvironment>;
export type Router = Hono<ApiEnvironment>;

export function createRouter(): Router {
  return new Hono<ApiEnvironment>();
}
