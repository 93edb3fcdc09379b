import type {NamedEntry} from '../../domain/company/records';
import {AppError} from '../../domain/core/errors';

/** Throws when another of `entries` has the name of `entry`, whatever its letter case. */
export function assertUniqueName(entries: readonly NamedEntry[], {id, name}: NamedEntry): void {
  if (
    name !== '' &&
    entries.some(other => other.id !== id && other.name.toLowerCase() === name.toLowerCase())
  ) {
    throw new AppError('company.nameTaken', {name});
  }
}
