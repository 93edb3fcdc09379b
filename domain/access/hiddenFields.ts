/**
 * A property belongs to a hideable field when its lower-cased name contains one of the field's markers.
 * Naming a derived figure `stockCost` or `marginPercent` is therefore all it takes to hide it.
 */
const FIELD_MARKERS = {
  unitCost: ['cost', 'margin'],
  purchasePrice: ['purchaseprice', 'purchaseamount'],
  laborRate: ['labor', 'earning'],
  listPrice: ['listprice'],
  acquisitionSpend: ['spend'],
  customerContact: ['contact'],
} as const;

export type HideableField = keyof typeof FIELD_MARKERS;

export const HIDEABLE_FIELDS = Object.keys(FIELD_MARKERS) as HideableField[];

type Marker = (typeof FIELD_MARKERS)[HideableField][number];

type HideableKey<Key> = Key extends string
  ? Lowercase<Key> extends `${string}${Marker}${string}`
    ? Key
    : never
  : never;

/** `T` as the app receives it: every hideable property may be absent. */
export type Redacted<T> = T extends readonly (infer Item)[]
  ? Redacted<Item>[]
  : T extends object
    ? {[Key in keyof T as Exclude<Key, HideableKey<Key>>]: Redacted<T[Key]>} & {
        [Key in keyof T as HideableKey<Key>]?: Redacted<T[Key]>;
      }
    : T;

interface FieldVisibility {
  hiddenFields: readonly HideableField[];
}

export function canSeeField({hiddenFields}: FieldVisibility, field: HideableField): boolean {
  // Purchase prices and labor rates can be derived from costs, so hiding either also hides cost.
  const revealedFields: HideableField[] =
    field === 'unitCost' ? ['unitCost', 'purchasePrice', 'laborRate'] : [field];
  return !revealedFields.some(revealed => hiddenFields.includes(revealed));
}

function createHiddenKeyPattern(visibility: FieldVisibility): RegExp | null {
  const markers = HIDEABLE_FIELDS.filter(field => !canSeeField(visibility, field)).flatMap(
    field => FIELD_MARKERS[field],
  );
  return markers.length > 0 ? new RegExp(markers.join('|'), 'i') : null;
}

export function isHiddenProperty(visibility: FieldVisibility, propertyName: string): boolean {
  return createHiddenKeyPattern(visibility)?.test(propertyName) ?? false;
}

function omitMatchingKeys(value: unknown, keyPattern: RegExp | null): unknown {
  if (Array.isArray(value)) {
    return value.map(item => omitMatchingKeys(item, keyPattern));
  }
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  const copy: Record<string, unknown> = {};
  for (const [key, child] of Object.entries(value)) {
    // The callable protocol would encode an undefined property as null.
    if (child !== undefined && !keyPattern?.test(key)) {
      copy[key] = omitMatchingKeys(child, keyPattern);
    }
  }
  return copy;
}

/** Returns a deep copy of `value` without the properties that `visibility` hides. */
export function omitHiddenFields<T>(visibility: FieldVisibility, value: T): Redacted<T> {
  return omitMatchingKeys(value, createHiddenKeyPattern(visibility)) as Redacted<T>;
}
