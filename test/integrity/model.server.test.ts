import {range} from 'es-toolkit';
import fc from 'fast-check';
import type {CommandName} from '../../domain/registry/operations';
import {CompanyModel} from './model/CompanyModel';
import {ModelRun} from './model/ModelRun';

/** The emulator's queries slow down as a collection grows, so a long run is spread over several companies. */
const COMMANDS_PER_COMPANY = 1000;
const DEFAULT_COMMAND_COUNT = 600;
const TIMEOUT_PER_COMPANY_MS = 1_000_000;

const {AXLEPORT_MODEL_COMMANDS, AXLEPORT_SEED} = process.env;
const totalCount = Number(AXLEPORT_MODEL_COMMANDS ?? DEFAULT_COMMAND_COUNT);
const cases = range(0, totalCount, COMMANDS_PER_COMPANY).map((offset, index) => ({
  seed: fc.readConfigureGlobal().seed! + index,
  commandCount: Math.min(COMMANDS_PER_COMPANY, totalCount - offset),
}));

let run: ModelRun;

test.each(cases)(
  '$commandCount random commands with seed $seed keep the data consistent',
  async ({seed, commandCount}) => {
    run = new ModelRun(await CompanyModel.create(seed));
    await run.runCommands(commandCount);
  },
  TIMEOUT_PER_COMPANY_MS,
);

// These test the coverage of the generators. Another seed or count need not reach every state.
const describeDefaultRun = AXLEPORT_MODEL_COMMANDS || AXLEPORT_SEED ? describe.skip : describe;

describeDefaultRun('the default run', () => {
  const listAcceptedNames = () =>
    run.outcomes.filter(({refusal}) => refusal === null).map(({command}) => command.name);

  test('has most of its commands accepted', () => {
    expect(listAcceptedNames().length / run.outcomes.length).toBeGreaterThan(0.8);
  });

  test.each<CommandName>([
    'stockDocs.reverse',
    'collections.reversePayment',
    'orders.closeShort',
    'production.closeEarly',
    'afterSales.open',
    'activity.reassign',
  ])('has %s accepted', name => {
    expect(listAcceptedNames()).toContain(name);
  });

  test('refunds an order that ended after a payment', () => {
    expect(run.model.listRecords('moneyDocs').map(({purpose}) => purpose)).toContain(
      'excessCollection',
    );
  });

  test('reworks a batch', () => {
    expect(run.model.listRecords('batches').map(({isRework}) => isRework)).toContain(true);
  });

  test('moves stock of unknown cost', () => {
    expect(run.model.listRecords('movements').map(({totalCost}) => totalCost)).toContain(null);
  });
});
