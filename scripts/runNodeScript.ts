import { execFileSync } from 'node:child_process';

/** Returns the script's standard output. A non-zero exit status throws an error that includes it. */
export function runNodeScript(scriptPath: string, args: string[]): string {
  return execFileSync(process.execPath, [scriptPath, ...args], {
    encoding: 'utf8',
  });
}
