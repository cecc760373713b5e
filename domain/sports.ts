import { z } from 'zod';

export const sportSchema = z.enum([
  'basketball',
  'soccer',
  'baseball',
  'softball',
  'volleyball',
  'tennis',
  'badminton',
  'table_tennis',
  'track_and_field',
  'golf',
  'martial_arts',
  'dance',
  'other',
]);
export type Sport = z.infer<typeof sportSchema>;

const CONDITIONING_LABELS = ['Squat', 'Lunge', 'Push-up', 'Plank', 'Vertical jump'];

function defineSport(name: string, skillLabels: string[]): SportDefinition {
  return { name, movementLabels: [...skillLabels, ...CONDITIONING_LABELS] };
}

interface SportDefinition {
  name: string;
  movementLabels: string[];
}

export const SPORTS: Record<Sport, SportDefinition> = {
  basketball: defineSport('Basketball', ['Jump shot', 'Free throw', 'Sprint']),
  soccer: defineSport('Soccer', ['Instep kick', 'Sprint', 'Running']),
  baseball: defineSport('Baseball', ['Bat swing', 'Pitch', 'Throw', 'Sprint']),
  softball: defineSport('Softball', ['Bat swing', 'Throw', 'Windmill pitch', 'Sprint']),
  volleyball: defineSport('Volleyball', ['Spike', 'Volleyball serve']),
  tennis: defineSport('Tennis', ['Tennis serve', 'Forehand', 'Sprint']),
  badminton: defineSport('Badminton', ['Badminton smash', 'Footwork']),
  table_tennis: defineSport('Table tennis', ['Table tennis rally', 'Footwork']),
  track_and_field: defineSport('Track and field', ['Sprint', 'Running', 'Throw']),
  golf: defineSport('Golf', ['Golf swing']),
  martial_arts: defineSport('Martial arts', ['Kata', 'Front kick', 'Single-leg balance']),
  dance: defineSport('Dance', ['Routine', 'Turn', 'Single-leg balance']),
  other: defineSport('Other', ['Running', 'Sprint', 'Jumping jack']),
};
