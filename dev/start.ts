// `npm run dev`: starts the server's development entry point, then Expo. When one ends, both end.
import { fork, spawn, type ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const SERVER_DIRECTORY = path.join(__dirname, '../server');

const childProcesses: ChildProcess[] = [];

function stopChildProcesses(): void {
  for (const child of childProcesses) child.kill();
}

function superviseChild(child: ChildProcess): ChildProcess {
  childProcesses.push(child);
  return child.once('exit', (code) => {
    if (code !== 0 && !child.killed) process.exitCode = 1;
    stopChildProcesses();
  });
}

if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
  console.error(
    'The server’s packages are missing. Run `npm ci --prefix server`, then this again.',
  );
  process.exit(1);
}

process.on('SIGINT', stopChildProcesses).on('SIGTERM', stopChildProcesses);

const server = superviseChild(
  fork('dev/main.ts', {
    cwd: SERVER_DIRECTORY,
    execArgv: ['--import', 'tsx'],
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  }),
);
server.once('message', () => {
  // Expo gets the terminal, which it needs for its QR code and keyboard commands.
  superviseChild(
    spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', '--port', '8081'], {
      stdio: 'inherit',
    }),
  );
});
