/** Returns the ids of the products whose SKU or OEM number equals `partNumber`. */
export type FindProductIds = (partNumber: string) => string[];

export interface PartMatch {
  /** As the buyer wrote it. */
  partNumber: string;
  candidateIds: string[];
  /** False when only a part of `partNumber` matched, so that even one candidate needs confirming. */
  isExact: boolean;
}

export interface InquiryLine extends PartMatch {
  /** Null when the buyer gave none, or it is ambiguous. */
  quantity: number | null;
}

/** A range of character offsets. `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}
