import {once} from 'node:events';
import {mkdirSync, mkdtempSync, rmSync} from 'node:fs';
import {createServer, type Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {expect, type FullConfig} from '@playwright/test';
import sirv from 'sirv';

import {getApiUrl, getInboxUrl} from './addresses';
import {
  findFreePort,
  runCommand,
  runPythonModule,
  startPythonModule,
} from './processes';

const BACKEND_COMMANDS = ['api', 'worker', 'beat', 'mail'];
const STARTUP_TIMEOUT_MS = 120_000;

/** Starts the preview and the backend on an empty database, and returns their teardown. */
export default async function startServers(config: FullConfig) {
  const logDirectory = config.projects[0]!.outputDir;
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'jukepin-e2e-'));
  mkdirSync(logDirectory, {recursive: true});

  const previewServer = await servePreview(dataDirectory);
  await configureBackend(dataDirectory, previewServer);
  await runPythonModule('dev.backend', 'prepare', '--no-seed');
  const stopFunctions = BACKEND_COMMANDS.map(command =>
    startPythonModule(
      ['dev.backend', command],
      path.join(logDirectory, `${command}.log`),
    ),
  );

  async function stopServers() {
    previewServer.close();
    await Promise.all(stopFunctions.map(stopProcess => stopProcess()));
    await runPythonModule('dev.backend', 'drop');
    rmSync(dataDirectory, {recursive: true});
  }

  try {
    await waitForUrl(`${getApiUrl()}/health`, logDirectory);
    await waitForUrl(getInboxUrl(), logDirectory);
  } catch (error) {
    await stopServers();
    throw error;
  }
  return stopServers;
}

async function servePreview(dataDirectory: string): Promise<Server> {
  let directory = process.env.E2E_PREVIEW_DIRECTORY;
  if (!directory) {
    directory = path.join(dataDirectory, 'preview');
    // React and its libraries print their warnings only in a development bundle.
    const exportOptions = ['--dev', '--no-minify', '--output-dir', directory];
    await runCommand('npm', ['run', 'export:preview', '--', ...exportOptions]);
  }
  const server = createServer(sirv(directory)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return server;
}

async function configureBackend(dataDirectory: string, previewServer: Server) {
  const runName = `jukepin_e2e_${process.env.E2E_RUN_ID}`;
  const previewPort = (previewServer.address() as AddressInfo).port;
  Object.assign(process.env, {
    DATABASE_URL: formatDatabaseUrl(runName),
    REDIS_KEY_PREFIX: `${runName}:`,
    DEV_DATA_DIRECTORY: dataDirectory,
    ARTWORK_DIRECTORY: path.join(dataDirectory, 'artwork'),
    API_HOST: '127.0.0.1',
    API_PORT: await findFreePort(),
    INBOX_PORT: await findFreePort(),
    PREVIEW_PORT: String(previewPort),
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: await findFreePort(),
    SMTP_SECURITY: 'none',
    PASSWORD_HASH_ROUNDS: '4',
    // The default would drop events and tasks whenever the machine is busy.
    REDIS_TIMEOUT_SEC: '10',
    LOG_LEVEL: 'INFO',
  });
}

/** Returns the URL of database `name` on the server that DATABASE_URL names. */
function formatDatabaseUrl(name: string): string {
  const url = new URL(
    process.env.DATABASE_URL || 'postgresql://127.0.0.1:5432',
  );
  url.pathname = `/${name}`;
  return url.toString();
}

async function waitForUrl(url: string, logDirectory: string) {
  await expect(
    () => fetch(url),
    `${url} did not answer; see the logs in ${logDirectory}`,
  ).toPass({timeout: STARTUP_TIMEOUT_MS, intervals: [250]});
}
