import { ensurePoseModels } from './ensurePoseModels';

void ensurePoseModels().then((directory) => console.log(`Pose models are in ${directory}`));
