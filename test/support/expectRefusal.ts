import type {MessageValues} from '../../domain/core/errors';

/** Asserts that `call` rejects with the AppError `code` and at least these `values`. */
export function expectRefusal(call: Promise<unknown>, code: string, values: MessageValues = {}) {
  return expect(call).rejects.toMatchObject({code, values});
}

/** Asserts that `decide` throws the AppError `code` with at least these `values`. */
export function expectAppError(decide: () => unknown, code: string, values: MessageValues = {}) {
  expect(decide).toThrow(expect.objectContaining({code, values: expect.objectContaining(values)}));
}
