import { spawn, type ChildProcess } from 'node:child_process';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { createDevConfig } from './devConfig.ts';

export const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

interface ServerProcessOptions {
  databaseUrl: string;
  /** The arguments of `node`. */
  nodeArguments: string[];
  workingDirectory?: string;
  environment?: NodeJS.ProcessEnv;
  /** Receives each line of standard output. */
  handleLogLine?: (line: string) => void;
}

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** Resolves with the exit code, or with null if the signal ended the process. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

/** Returns the variables of a production process whose emails go nowhere. */
export function createProcessEnvironment(databaseUrl: string): NodeJS.ProcessEnv {
  return {
    NODE_ENV: 'production',
    DATABASE_URL: databaseUrl,
    WEB_URL: createDevConfig({}).webUrl,
    API_URL: 'https://api.firmkin.example',
    SMTP_URL: 'smtp://127.0.0.1:1',
    MAIL_FROM: 'hello@firmkin.example',
    HOST: '127.0.0.1',
    PORT: '0',
  };
}

/** Starts a server in a process of its own, on a free loopback port. */
export async function startServerProcess(options: ServerProcessOptions): Promise<ServerProcess> {
  const child = spawn(process.execPath, options.nodeArguments, {
    cwd: options.workingDirectory ?? SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...createProcessEnvironment(options.databaseUrl), ...options.environment },
  });
  const exitCode = new Promise<number | null>((resolve) => child.once('close', resolve));

  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      options.handleLogLine?.(line);
      if (line.includes('"server started"')) resolve((JSON.parse(line) as { port: number }).port);
    });
    void exitCode.then((code) => reject(new Error(`the server exited with code ${code}`)));
  });

  return {
    url: `http://127.0.0.1:${port}`,
    child,
    stop(signal) {
      child.kill(signal);
      return exitCode;
    },
  };
}
