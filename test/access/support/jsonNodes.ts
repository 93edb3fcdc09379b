export interface JsonNode {
  path: string[];
  value: unknown;
}

/** Returns `value` and everything nested in it. */
export function listNodes(value: unknown, path: string[] = []): JsonNode[] {
  const children = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [{path, value}, ...children.flatMap(([key, child]) => listNodes(child, [...path, key]))];
}

/** Returns a copy of `root` with `replacement` at `path`. */
export function replaceNode(
  root: unknown,
  [key, ...restOfPath]: string[],
  replacement: unknown,
): unknown {
  if (key === undefined) {
    return replacement;
  }
  const parent = root as Record<string, unknown>;
  const child = replaceNode(parent[key], restOfPath, replacement);
  return Array.isArray(root) ? root.with(Number(key), child) : {...parent, [key]: child};
}
