/** Replaces the entry that has `entry.id`, or appends `entry`. */
export function upsertById<Entry extends {id: string}>(
  entries: readonly Entry[],
  entry: Entry,
): Entry[] {
  return entries.some(({id}) => id === entry.id)
    ? entries.map(other => (other.id === entry.id ? entry : other))
    : [...entries, entry];
}
