export const TEST_PASSWORD = 'clubform-demo';

export const TEST_LOGINS = [
  { userId: 'demo-maya', email: 'maya@clubform.test', label: 'Maya (player)' },
  { userId: 'demo-dana', email: 'dana@clubform.test', label: 'Dana (coach)' },
  { userId: 'demo-alex', email: 'alex@clubform.test', label: 'Alex (other team)' },
];
