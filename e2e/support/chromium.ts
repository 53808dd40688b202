import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = directories.flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('No Chromium executable is on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

export function createLaunchOptions(extraArguments: string[] = []): LaunchOptions {
  // The resolver rule keeps tests from reaching any outside host.
  const args = ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost', '--use-fake-device-for-media-stream'];
  return { executablePath: findChromium(), args: [...args, ...extraArguments] };
}
