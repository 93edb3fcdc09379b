export const ROUTE_LIMITS = {
  steps: 30,
  bomLines: 200,
  levels: 10,
  // These three keep the largest route, and the plan that copies it, below Firestore's 1 MiB.
  checksPerStep: 15,
  labelLength: 80,
  instructionsLength: 2000,
  workCenters: 50,
  defectReasons: 50,
} as const;
