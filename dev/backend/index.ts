import './disableMetadataLookup';
import { availableParallelism } from 'node:os';
import { onRequest } from 'firebase-functions/https';
import { createBackend } from '../../functions/src/createBackend';
import { createDevDependencies, devSettingsSchema } from './devDependencies';

const CORES_PER_ANALYSIS = 2;

module.exports = {
  ...createBackend(() => createDevDependencies(devSettingsSchema.parse(process.env)), {
    maxConcurrentAnalysisCount: Math.ceil(availableParallelism() / CORES_PER_ANALYSIS),
  }),
  // The baseline of the upload benchmark.
  discardBody: onRequest((_request, response) => void response.sendStatus(204)),
};
