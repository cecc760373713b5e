import path from 'node:path';
import type { BackendDependencies } from '../../functions/src/core/backendContext';
import { ensurePoseModels } from '../../functions/scripts/ensurePoseModels';
import { LOOPBACK_HOST } from '../addresses';
import { createDevDependencies, type DevSettings } from '../backend/devDependencies';
import { applyLocalEnvironment } from './environment';
import { getDataDirectory } from './paths';

export async function createDevSettings(publicHost: string = LOOPBACK_HOST): Promise<DevSettings> {
  return {
    PUBLIC_HOST: publicHost,
    MEDIA_DIRECTORY: path.join(getDataDirectory(), 'media'),
    POSE_MODEL_DIRECTORY: await ensurePoseModels(),
  };
}

/** The running stack's database and storage, for use in this process. */
export async function connectToLocalBackend(): Promise<BackendDependencies> {
  applyLocalEnvironment();
  return createDevDependencies(await createDevSettings());
}
