import { readFileSync } from 'node:fs';
import { isEqual, partition } from 'es-toolkit';
import { FIRESTORE_EMULATOR_URL } from './emulators';

/** "posts: deleted_at ASCENDING, team_id ASCENDING, created_at DESCENDING" */
function formatIndex({ collectionGroup, fields }) {
  const names = fields.map((field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`);
  // The sequence of the filtered fields does not matter.
  const [descendingNames, otherNames] = partition(names, (name) => name.endsWith('DESCENDING'));
  return `${collectionGroup}: ${[...otherNames.sort(), ...descendingNames].join(', ')}`;
}

/**
 * Equality filters alone need no composite index. The emulator lists their fields alphabetically,
 * before any ordered field, so an ascending order on the alphabetically last field goes unnoticed.
 */
function hasOnlyEqualityFilters({ fields }) {
  const paths = fields.map(({ fieldPath }) => fieldPath);
  return fields.every(({ order }) => order === 'ASCENDING') && isEqual(paths, paths.toSorted());
}

const DECLARED_INDEXES = JSON.parse(readFileSync('firestore.indexes.json', 'utf8')).indexes.map(
  formatIndex,
);

/** The indexes that projectId's queries have needed and that firestore.indexes.json lacks. */
export async function listMissingIndexes(projectId) {
  const database = `projects/${projectId}/databases/(default)`;
  const response = await fetch(
    `${FIRESTORE_EMULATOR_URL}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`,
  );
  if (!response.ok) throw new Error(`indexUsage returned HTTP ${response.status}: expected 200`);
  const { reports = [] } = await response.json();
  return reports
    .map(({ index }) => ({
      collectionGroup: index.name.split('/').at(-3),
      fields: index.fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
    }))
    .filter((index) => !hasOnlyEqualityFilters(index))
    .map(formatIndex)
    .filter((index) => !DECLARED_INDEXES.includes(index));
}
