import type { CurrentUserResponse } from "@/lib/api/types";

import { API_URL } from "./environment";

export class ApiClient {
  constructor(readonly token = "") {}

  get<Result>(path: string): Promise<Result> {
    return this.sendRequest("GET", path);
  }

  post<Result>(path: string, body: object = {}): Promise<Result> {
    return this.sendRequest("POST", path, body);
  }

  async sendRequest<Result>(method: string, path: string, body?: object): Promise<Result> {
    const response = await fetch(API_URL + path, {
      method,
      // A reused connection can be closed by the server just as a request is sent.
      headers: {
        Authorization: `Bearer ${this.token}`,
        "Content-Type": "application/json",
        Connection: "close",
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return JSON.parse(text || "null") as Result;
  }
}

/** A user who is signed in on a device of their own. */
export interface Account {
  user: CurrentUserResponse;
  api: ApiClient;
}

export const devApi = new ApiClient();

export async function createAccount(userId: string): Promise<Account> {
  const { token } = await devApi.post<{ token: string }>("/dev/tokens", { userId });
  const api = new ApiClient(token);
  return { api, user: await api.get("/me") };
}

export interface SentMessage {
  channel: "sms" | "email" | "push";
  title: string;
  body: string;
}

/** Returns what the fake senders sent to a phone number, e-mail address or user id, newest first. */
export async function listSentMessages(recipient: string): Promise<SentMessage[]> {
  return (
    await devApi.get<{ items: SentMessage[] }>(
      `/dev/messages?recipient=${encodeURIComponent(recipient)}`,
    )
  ).items;
}

export async function readSignInCode(identifier: string): Promise<string> {
  const code = (await listSentMessages(identifier))
    .map(({ body }) => /^\d{6}/.exec(body)?.[0])
    .find(Boolean);
  if (!code) throw new Error(`identifier=${identifier} received no sign-in code`);
  return code;
}
