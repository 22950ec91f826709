import { execFileSync } from 'node:child_process';

/** Returns the script's standard output. Throws on a non-zero exit status. */
export function runNodeScript(
  scriptPath: string,
  args: string[],
  environmentOverrides: Record<string, string> = {},
): string {
  return execFileSync(process.execPath, [scriptPath, ...args], {
    encoding: 'utf8',
    env: { ...process.env, ...environmentOverrides },
  });
}
