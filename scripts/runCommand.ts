import {spawn, type SpawnOptions} from 'node:child_process';
import {once} from 'node:events';

/** Runs `command` with this process's standard streams, and rejects when it fails. */
export async function runCommand(
  command: string,
  args: string[],
  options: SpawnOptions = {},
): Promise<void> {
  const [exitCode] = (await once(spawn(command, args, {stdio: 'inherit', ...options}), 'exit')) as [
    number | null,
  ];
  if (exitCode !== 0) {
    throw new Error(`${command} exited with code ${exitCode}`);
  }
}
