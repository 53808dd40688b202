import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';

const useFakeServer = process.argv.includes('--fake-server');

if (!useFakeServer && !existsSync('server/node_modules')) {
  console.error('server/node_modules does not exist. Run: npm ci --prefix server');
  process.exit(1);
}

// Expo inherits the terminal for its QR code and keys. EXPO_OFFLINE skips its account and version requests, which
// fail without a network.
const children = [
  spawn(process.execPath, ['node_modules/expo/bin/cli', 'start', 'dev', '--dev-client', '--scheme', 'bowlwise'], {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_FAKE_SERVER: String(useFakeServer),
      EXPO_PUBLIC_SERVER_PORT: process.env.PORT,
    },
  }),
];

if (!useFakeServer) {
  children.push(
    spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
      cwd: 'server',
      stdio: ['ignore', 'inherit', 'inherit'],
    }),
  );
}

function stopChildren(): void {
  for (const child of children) child.kill();
}

for (const child of children) {
  child.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopChildren();
  });
}
process.on('SIGINT', stopChildren);
process.on('SIGTERM', stopChildren);
