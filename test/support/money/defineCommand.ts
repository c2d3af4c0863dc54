import { record, type Arbitrary, type AsyncCommand } from 'fast-check';

import type { MoneyModel } from '@/test/support/money/model';
import type { TestServer } from '@/test/support/server';

/** `execute` applies the command to both the server and the model. */
export function defineCommand<Input extends object>(
  name: string,
  arbitraries: { [Key in keyof Input]: Arbitrary<Input[Key]> },
  execute: (model: MoneyModel, server: TestServer, input: Input) => Promise<unknown>,
): Arbitrary<AsyncCommand<MoneyModel, TestServer>> {
  return record(arbitraries).map((input) => ({
    check: () => true,
    run: async (model, server) => void (await execute(model, server, input as Input)),
    toString: () => `${name}(${JSON.stringify(input)})`,
  }));
}

/** Three indexes in four select an open item, if there is one, so that a sequence makes progress. */
export function selectTarget<Item>(items: Item[], index: number, isOpen: (item: Item) => boolean) {
  const candidates = index % 4 !== 0 && items.some(isOpen) ? items.filter(isOpen) : items;
  return candidates[Math.floor(index / 4) % candidates.length];
}
