import {AQL_LEVELS, type Aql} from '../routes/records';
import type {SampleResult} from './records';

export type SamplingPlan = Omit<SampleResult, 'defectiveCount'>;

/** Single sampling, general inspection level II, normal severity. The columns follow AQL_LEVELS. */
const SAMPLING_TABLE = [
  {minBatchSize: 2, sampleSizes: [20, 13, 8, 5, 3], acceptNumbers: [0, 0, 0, 0, 0]},
  {minBatchSize: 9, sampleSizes: [20, 13, 8, 5, 3], acceptNumbers: [0, 0, 0, 0, 0]},
  {minBatchSize: 16, sampleSizes: [20, 13, 8, 5, 3], acceptNumbers: [0, 0, 0, 0, 0]},
  {minBatchSize: 26, sampleSizes: [20, 13, 8, 5, 13], acceptNumbers: [0, 0, 0, 0, 1]},
  {minBatchSize: 51, sampleSizes: [20, 13, 8, 20, 13], acceptNumbers: [0, 0, 0, 1, 1]},
  {minBatchSize: 91, sampleSizes: [20, 13, 32, 20, 20], acceptNumbers: [0, 0, 1, 1, 2]},
  {minBatchSize: 151, sampleSizes: [20, 50, 32, 32, 32], acceptNumbers: [0, 1, 1, 2, 3]},
  {minBatchSize: 281, sampleSizes: [80, 50, 50, 50, 50], acceptNumbers: [1, 1, 2, 3, 5]},
  {minBatchSize: 501, sampleSizes: [80, 80, 80, 80, 80], acceptNumbers: [1, 2, 3, 5, 7]},
  {minBatchSize: 1201, sampleSizes: [125, 125, 125, 125, 125], acceptNumbers: [2, 3, 5, 7, 10]},
  {minBatchSize: 3201, sampleSizes: [200, 200, 200, 200, 200], acceptNumbers: [3, 5, 7, 10, 14]},
  {minBatchSize: 10001, sampleSizes: [315, 315, 315, 315, 315], acceptNumbers: [5, 7, 10, 14, 21]},
  {minBatchSize: 35001, sampleSizes: [500, 500, 500, 500, 315], acceptNumbers: [7, 10, 14, 21, 21]},
  {
    minBatchSize: 150001,
    sampleSizes: [800, 800, 800, 500, 315],
    acceptNumbers: [10, 14, 21, 21, 21],
  },
  {
    minBatchSize: 500001,
    sampleSizes: [1250, 1250, 800, 500, 315],
    acceptNumbers: [14, 21, 21, 21, 21],
  },
];

/** The sample is the whole batch when the batch is smaller than the table's sample. */
export function getSamplingPlan(aql: Aql, batchSize: number): SamplingPlan {
  const row = SAMPLING_TABLE.filter(({minBatchSize}) => minBatchSize <= batchSize).pop();
  const columnIndex = AQL_LEVELS.indexOf(aql);
  return {
    sampleSize: Math.min(batchSize, row?.sampleSizes[columnIndex] ?? batchSize),
    acceptNumber: row?.acceptNumbers[columnIndex] ?? 0,
  };
}

export function isSampleRejected({defectiveCount, acceptNumber}: SampleResult): boolean {
  return defectiveCount > acceptNumber;
}
