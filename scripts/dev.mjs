// Prepares the database, then runs the development server and Expo until either stops.
import { spawn, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { resolve } from 'node:path';

const python = resolve('backend/.venv/bin/python');
const expo = resolve('node_modules/.bin/expo');
const appPort = Number(process.env.PORT ?? 8081);
// frontend/dev/serverUrl.ts relies on this offset.
const serverPort = appPort + 1;

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

if (!existsSync(python)) {
  console.error("The server's packages are missing. Run: poetry -C backend install");
  process.exit(1);
}

const serverOptions = {
  cwd: 'backend',
  stdio: ['ignore', 'inherit', 'inherit'],
  // QR codes hold PUBLIC_URL, and a phone cannot reach this computer's localhost.
  env: { PUBLIC_URL: `http://${findLanAddress() ?? 'localhost'}:${serverPort}`, ...process.env },
};

const preparation = spawnSync(
  python,
  ['-m', 'dev.database', ...process.argv.slice(2)],
  serverOptions,
);
if (preparation.status !== 0) {
  process.exit(1);
}
console.log(`\nBrowser preview: http://localhost:${appPort}`);
console.log('Sign-in codes for any other address appear below.\n');

const serverArguments = `dev.main:app --host 0.0.0.0 --port ${serverPort} --reload --reload-dir app --reload-dir dev --no-access-log`;
const children = [
  spawn(python, ['-m', 'uvicorn', ...serverArguments.split(' ')], serverOptions),
  spawn(expo, ['start', '--port', String(appPort)], { cwd: 'frontend/dev', stdio: 'inherit' }),
];

function stopChildren() {
  children.forEach((child) => child.kill());
}

process.on('SIGINT', stopChildren);
process.on('SIGTERM', stopChildren);
for (const child of children) {
  child.on('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopChildren();
  });
}
