export type MessageValues = Record<string, string | number | boolean | null>;

/** `<module>.<name>`. The app translates it with the key `<module>.errors.<name>`. */
export type ErrorCode = `${string}.${string}`;

export interface ErrorDetails {
  code: ErrorCode;
  values: MessageValues;
}

/** An expected refusal. `values` are interpolated into the translated message. */
export class AppError extends Error implements ErrorDetails {
  readonly code: ErrorCode;
  readonly values: MessageValues;

  constructor(code: ErrorCode, values: MessageValues = {}) {
    super(code);
    this.name = 'AppError';
    this.code = code;
    this.values = values;
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof AppError && codes.includes(error.code);
}
