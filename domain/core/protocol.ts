/** The Cloud Functions region unless AXLEPORT_REGION names another. */
export const DEFAULT_REGION = 'us-central1';

/** The argument of the `api` callable. */
export interface ApiRequest {
  name: string;
  input: unknown;
  /** Created once per user intent and reused by retries. */
  requestId: string;
}

export interface ApiReply {
  result: unknown;
  /** The company time zone's current offset, because Hermes cannot compute it. */
  utcOffsetMinutes?: number;
}
