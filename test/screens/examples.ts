import type {StaffKey} from '../../dev/company/staff';
import type {Sku} from '../../dev/demo/catalog';
import type {Period} from '../../domain/core/dates';
import type {CollectionName, RecordOf} from '../../domain/registry/records';

/** Looks up records of the company that an example runs on. Throws when none matches. */
export interface RecordFinder {
  /** Returns the oldest match. */
  findRecord<Name extends CollectionName>(
    collection: Name,
    equalFields?: Partial<RecordOf<Name>>,
  ): Promise<RecordOf<Name>>;
  findProductId(sku: Sku): Promise<string>;
  /** Covers the whole history of the company. */
  period: Period;
}

export type ParamsLoader<Params> = (finder: RecordFinder) => Params | Promise<Params>;

/** One way to open a screen. */
export interface ScreenExample<Params = object | undefined> {
  company: 'demo' | 'empty';
  staffKey: StaffKey;
  loadParams?: ParamsLoader<Params>;
}

export function defineDemoExample<Params = never>(
  staffKey: StaffKey,
  loadParams?: ParamsLoader<Params>,
): ScreenExample<Params> {
  return {company: 'demo', staffKey, loadParams};
}

/** The screen as the founder of a company without records. */
export function defineEmptyExample<Params = never>(
  loadParams?: ParamsLoader<Params>,
): ScreenExample<Params> {
  return {company: 'empty', staffKey: 'admin', loadParams};
}

export function defineDemoAndEmpty<Params = never>(
  staffKey: StaffKey,
  loadParams?: ParamsLoader<Params>,
) {
  return {
    demo: defineDemoExample(staffKey, loadParams),
    empty: defineEmptyExample(loadParams),
  };
}

/** The screen with the `id` of the demo company's oldest record that has `equalFields`. */
export function defineRecordExample<Name extends CollectionName>(
  staffKey: StaffKey,
  collection: Name,
  equalFields?: Partial<RecordOf<Name>>,
) {
  return defineDemoExample(staffKey, async ({findRecord}) => ({
    id: (await findRecord(collection, equalFields)).id,
  }));
}
