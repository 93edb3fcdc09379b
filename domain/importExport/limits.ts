import {BYTES_PER_MEGABYTE} from '../core/files';

export const FILE_LIMITS = {
  bytes: 10 * BYTES_PER_MEGABYTE,
  /** The XML inside an XLSX file, which is parsed within the function's 512 MiB. */
  unpackedBytes: 60 * BYTES_PER_MEGABYTE,
  rows: 50_000,
  columns: 200,
  exportColumns: 30,
  /** The headings must be among this many non-blank rows. */
  leadingRows: 30,
} as const;
