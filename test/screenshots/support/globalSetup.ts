import path from 'node:path';

import {expect, type FullConfig} from '@playwright/test';

import startServers from '../../e2e/support/globalSetup';
import {
  findFreePort,
  runPythonModule,
  startPythonModule,
} from '../../e2e/support/processes';
import {areSeededVenuesPlaying, SEED_POSITION} from './seed';

/** The simulator draws and uploads every album's artwork first. */
const LIBRARY_SYNC_TIMEOUT_MS = 240_000;

/** Adds the seed and the player simulator to the browser tests' servers. */
export default async function startSeededServers(config: FullConfig) {
  const stopServers = await startServers(config);
  Object.assign(process.env, {
    PLAYER_PORT: await findFreePort(),
    SEED_LATITUDE: String(SEED_POSITION.latitude),
    SEED_LONGITUDE: String(SEED_POSITION.longitude),
  });
  let stopSimulator = async () => {};

  async function stopSeededServers() {
    await stopSimulator();
    await stopServers();
  }

  try {
    await runPythonModule('dev.backend', 'prepare');
    stopSimulator = startPythonModule(
      ['dev.player', 'run'],
      path.join(config.projects[0]!.outputDir, 'player.log'),
    );
    await expect
      .poll(areSeededVenuesPlaying, {timeout: LIBRARY_SYNC_TIMEOUT_MS})
      .toBe(true);
  } catch (error) {
    await stopSeededServers();
    throw error;
  }
  return stopSeededServers;
}
