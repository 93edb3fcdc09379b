export const LIMITS = {
  documentLines: 500,
  noteLength: 5000,
  nameLength: 200,
  quantity: 1_000_000_000,
  amount: 1_000_000_000_000,
  unitPrice: 1_000_000_000,
  exchangeRate: 1_000_000,
  members: 200,
  // A Firestore disjunction takes 30 values, and a team-scoped query needs one per teammate.
  teamMembers: 25,
  pageSize: 50,
  // An aggregation is billed one read per 1,000 index entries.
  totalledRows: 1000,
} as const;
