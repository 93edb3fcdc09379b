import which from 'which';

function exitWithMissing(description: string): never {
  console.error(
    `${description} is required but was not found. See "What to have first" in README.md.`,
  );
  process.exit(1);
}

export function requireEmulatorTools(): void {
  if (!which.sync('java', {nothrow: true})) {
    exitWithMissing('Java 17');
  }
  if (!which.sync('firebase', {nothrow: true})) {
    exitWithMissing('Firebase CLI 14');
  }
}

export function requireChromiumPath(): string {
  const candidates = [process.env.CHROMIUM_PATH ?? 'chromium', 'chromium-browser', 'google-chrome'];
  return (
    candidates.map(name => which.sync(name, {nothrow: true})).find(Boolean) ??
    exitWithMissing('Chromium (on PATH or in CHROMIUM_PATH)')
  );
}
