import assert from 'node:assert/strict';
import dayjs from 'dayjs';
import {range} from 'es-toolkit';
import {listFindings} from '../../../dev/scenarios/integrity';
import {AppError} from '../../../domain/core/errors';
import {createId} from '../../../domain/core/ids';
import {afterSalesCommands} from './afterSalesCommands';
import type {Command} from './commandGenerator';
import type {CompanyModel} from './CompanyModel';
import {moneyCommands} from './moneyCommands';
import {productionCommands} from './productionCommands';
import {purchasingCommands} from './purchasingCommands';
import {salesCommands} from './salesCommands';
import {shippingCommands} from './shippingCommands';
import {stockCommands} from './stockCommands';

const GENERATORS = [
  ...salesCommands,
  ...moneyCommands,
  ...shippingCommands,
  ...stockCommands,
  ...purchasingCommands,
  ...productionCommands,
  ...afterSalesCommands,
];

const COMMANDS_PER_CHECK = 125;
const PARALLEL_GROUP_COUNT = 3;
const PARALLEL_GROUP_SIZE = 4;

export interface Outcome {
  command: Command;
  /** The error code. Null when the command was accepted. */
  refusal: string | null;
  result?: unknown;
}

/** Sends random commands to one company. Throws on a finding and on any error that is not an AppError. */
export class ModelRun {
  /** Repeats and stale copies are not listed. */
  readonly outcomes: Outcome[] = [];

  constructor(readonly model: CompanyModel) {}

  /** The parallel groups come last, because the server picks their order and the seed cannot reproduce it. */
  async runCommands(commandCount: number) {
    const sequentialCount = commandCount - PARALLEL_GROUP_COUNT * PARALLEL_GROUP_SIZE;
    while (this.outcomes.length < sequentialCount) {
      await this.runSequentialCommand();
      if (this.outcomes.length % COMMANDS_PER_CHECK === 0) {
        await this.assertConsistent();
      }
    }
    while (this.outcomes.length < commandCount) {
      await Promise.all([this.runParallelGroup(), this.assertConsistent()]);
    }
    await this.assertConsistent();
  }

  private async runSequentialCommand() {
    const {random, company} = this.model;
    if (random.pickBoolean(5)) {
      company.setTime(dayjs(company.environment.getNow()).add(1, 'day').valueOf());
    }
    const command = this.generateCommand();
    if (random.pickBoolean(10)) {
      await this.assertStaleCopyRefused(command);
    }
    const outcome = await this.sendCommand(command);
    this.outcomes.push(outcome);
    if (outcome.refusal === null && random.pickBoolean(8)) {
      await this.assertRepeatIgnored(outcome);
    }
  }

  /** Sends independent commands together with a duplicate that has its own request id, as from a second phone. */
  private async runParallelGroup() {
    const commands = range(PARALLEL_GROUP_SIZE - 1).map(() => this.generateCommand());
    commands.push({...commands[0], requestId: createId()});
    this.outcomes.push(...(await Promise.all(commands.map(command => this.sendCommand(command)))));
  }

  private generateCommand() {
    const generators = GENERATORS.filter(generator => generator.isApplicable(this.model));
    return this.model.random.pickWeighted(generators).generateCommand(this.model);
  }

  private async sendCommand(command: Command): Promise<Outcome> {
    const {caller, name, input, requestId} = command;
    try {
      return {
        command,
        refusal: null,
        result: await this.model.company.call(caller, name, input, requestId),
      };
    } catch (error) {
      if (error instanceof AppError) {
        return {command, refusal: error.code};
      }
      throw new Error(this.describeFailure('Unexpected error', command), {cause: error});
    }
  }

  private async assertStaleCopyRefused(command: Command) {
    const {input} = command;
    if ('version' in input && input.version) {
      const {refusal} = await this.sendCommand({
        ...command,
        input: {...input, version: input.version - 1},
        requestId: createId(),
      });
      assert.equal(
        refusal,
        'core.conflict',
        this.describeFailure(`A stale version gave ${refusal}`, command),
      );
    }
  }

  private async assertRepeatIgnored(outcome: Outcome) {
    const {writeCount} = await this.model.company.measureUsage(async () => {
      expect(await this.sendCommand(outcome.command)).toEqual(outcome);
    });
    assert.equal(writeCount, 0, this.describeFailure('A repeat wrote records', outcome.command));
  }

  private async assertConsistent() {
    const findings = await listFindings(this.model.company);
    if (findings.length > 0) {
      throw new Error(this.describeFailure('Inconsistent data', findings));
    }
  }

  private describeFailure(summary: string, details: object) {
    return `${summary} in company ${this.model.company.id} after ${this.outcomes.length} commands: ${JSON.stringify(details)}`;
  }
}
