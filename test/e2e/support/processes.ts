import {execFile, execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {closeSync, openSync} from 'node:fs';
import {type AddressInfo, createServer} from 'node:net';
import path from 'node:path';
import {promisify} from 'node:util';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../../..');

export type StopProcess = () => Promise<void>;
type Variables = Record<string, string>;

/** The interpreter of the server's environment. Poetry is slow, so it is asked once a run. */
function getPythonPath(): string {
  process.env.E2E_PYTHON ??= execFileSync(
    'poetry',
    ['run', 'python', '-c', 'import sys; print(sys.executable)'],
    {cwd: path.join(REPOSITORY_ROOT, 'server'), encoding: 'utf8'},
  ).trim();
  return process.env.E2E_PYTHON;
}

/** Runs a command from the repository root and returns its standard output. */
export async function runCommand(
  command: string,
  args: string[],
): Promise<string> {
  const {stdout} = await promisify(execFile)(command, args, {
    cwd: REPOSITORY_ROOT,
  });
  return stdout;
}

export function runPythonModule(...args: string[]): Promise<string> {
  return runCommand(getPythonPath(), ['-m', ...args]);
}

export function startPythonModule(
  args: string[],
  logPath: string,
  variables: Variables = {},
): StopProcess {
  const logFile = openSync(logPath, 'w');
  const child = spawn(getPythonPath(), ['-m', ...args], {
    cwd: REPOSITORY_ROOT,
    env: {...process.env, ...variables},
    stdio: ['ignore', logFile, logFile],
  });
  closeSync(logFile);
  const exit = once(child, 'exit');
  return async () => {
    child.kill();
    await exit;
  };
}

export async function findFreePort(): Promise<string> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return String(port);
}
