import { spawn, type SpawnOptionsWithoutStdio } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, vi } from 'vitest';
import { TEST_ENVIRONMENT } from './environment.js';
import { TEST_TIMEOUT_MS } from './timeouts.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

function startProcess(command: string, commandArguments: string[], { cwd, env }: SpawnOptionsWithoutStdio) {
  const child = spawn(command, commandArguments, { cwd, env: { ...process.env, ...TEST_ENVIRONMENT, ...env } });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  const result = once(child, 'close').then(() => ({ exitCode: child.exitCode, output }));
  onTestFinished(async () => {
    child.kill();
    await result;
  });

  /** Returns the first capture group of `pattern`. */
  async function waitForOutput(pattern: RegExp) {
    await vi.waitFor(() => expect(output).toMatch(pattern), TEST_TIMEOUT_MS);
    return output.match(pattern)![1]!;
  }
  return { child, result, waitForOutput };
}

export function startEntryPoint(path: string, env: NodeJS.ProcessEnv = {}) {
  return startProcess(process.execPath, ['--import', 'tsx', path], { cwd: SERVER_DIRECTORY, env });
}

export function runScript(name: string, scriptArguments: string[], cwd = SERVER_DIRECTORY) {
  return startProcess('npm', ['run', name, '--silent', '--prefix', SERVER_DIRECTORY, '--', ...scriptArguments], { cwd })
    .result;
}
