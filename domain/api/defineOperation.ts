import type { AnyObjectSchema } from 'yup';

export type Access = 'public' | 'signedIn' | 'operator';

export interface Operation<Level extends Access, Schema extends AnyObjectSchema, Result> {
  access: Level;
  inputSchema: Schema;
  /** Carries the result type; never set. */
  result?: Result;
  /** Declares the result type, which must be an object. */
  withResult<NewResult extends object>(): Operation<Level, Schema, NewResult>;
}

export function defineOperation<Level extends Access, Schema extends AnyObjectSchema, Result = void>(
  access: Level,
  inputSchema: Schema,
): Operation<Level, Schema, Result> {
  return { access, inputSchema, withResult: () => defineOperation(access, inputSchema) };
}
