/** An in-memory CatalogStorage. */
export function createMemoryStorage() {
  const entries = new Map<string, string>();
  return {
    entries,
    isWritable: () => true,
    read: async (key: string) => (entries.has(key) ? JSON.parse(entries.get(key)!) : undefined),
    write: jest.fn(
      async (key: string, value: unknown) => void entries.set(key, JSON.stringify(value)),
    ),
  };
}
