/** A list whose entries may be written as `condition && item`. Falsy entries are skipped. */
export type OptionalItems<Item> = readonly (Item | false | '' | null | undefined)[];
