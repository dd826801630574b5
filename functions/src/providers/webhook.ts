/** An inbound HTTP request. Signatures are computed over `rawBody`, so it is left unparsed. */
export interface WebhookRequest {
  headers: Record<string, string | string[] | undefined>;
  rawBody: Buffer;
}

export interface WebhookResponse {
  status: number;
  body: unknown;
}
