/** `npm run dev`: prepares the database, then runs the server and Expo until either exits. */

import { spawn, spawnSync } from 'node:child_process';
import path from 'node:path';

const API_PORT = process.env.API_PORT ?? '8000';

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Returns the interpreter of the server's virtual environment. */
function findPython(): string {
  const script = 'import sys, apiflask, flask_cors; print(sys.executable)';
  const result = spawnSync('poetry', ['run', 'python', '-c', script], {
    cwd: 'server',
    encoding: 'utf8',
  });
  if (result.error) {
    exitWithMessage('Poetry is not on PATH. Install it, then run `poetry -C server install`.');
  }
  if (result.status !== 0) {
    exitWithMessage("The server's packages are missing. Run `poetry -C server install`.");
  }
  return result.stdout.trim();
}

const python = findPython();
const sourceDirectory = process.env.LEXICON_SOURCE_DIRECTORY;
const env = {
  ...process.env,
  API_PORT,
  EXPO_PUBLIC_API_PORT: API_PORT,
  // The server runs in another working directory.
  LEXICON_SOURCE_DIRECTORY: sourceDirectory && path.resolve(sourceDirectory),
};
const serverOptions = { cwd: 'server', env, stdio: 'inherit' } as const;

console.log('Preparing the database. The first import of the lexicon takes a few minutes.');
if (spawnSync(python, ['-m', 'dev', 'prepare'], serverOptions).status !== 0) {
  process.exit(1);
}

console.log(`API and inbox: http://localhost:${API_PORT}`);
const expoArguments = [require.resolve('expo/bin/cli'), 'start', 'dev', '--go'];
const children = [
  spawn(python, ['-m', 'dev', 'serve'], serverOptions),
  spawn(process.execPath, [...expoArguments, ...process.argv.slice(2)], { env, stdio: 'inherit' }),
];

function stopChildren(): void {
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
