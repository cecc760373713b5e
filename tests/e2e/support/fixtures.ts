import { formatCalendarDate } from '@clubform/domain/dates';
import { test as base, expect } from '@playwright/test';
import { renderClip } from '../../../dev/athlete/renderClip';
import { addAnalyzedVideo } from '../../../dev/seed/addAnalyzedVideo';
import { connectToLocalBackend } from '../../../dev/stack/localBackend';
import { createSignedInState } from '../../../dev/stack/signedInState';
import { createTeamFixture } from '../../support/teamFixture';

// The browser and the Firestore SDK log these for refused requests and lost connections.
const NETWORK_LOG_PATTERN = /Failed to load resource|Could not reach Cloud Firestore backend/;

export const test = base.extend({
  /** The running stack's db, auth and storage, with admin rights. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  backend: [async ({}, provide) => provide(await connectToLocalBackend()), { scope: 'worker' }],

  team: async ({ backend }, provide) => provide(await createTeamFixture(backend.db)),

  /** openApp(userId or null, path) opens a browser context. A console error fails the test. */
  openApp: async ({ browser, backend }, provide) => {
    const contexts = [];
    const errors = [];
    await provide(async (userId, path = '/', contextOptions = {}) => {
      const storageState = userId ? await createSignedInState(backend.auth, userId) : undefined;
      const context = await browser.newContext({ storageState, ...contextOptions });
      contexts.push(context);
      // Against `npm run dev`, a saved file would otherwise reload the page during the test.
      await context.routeWebSocket(/\/(hot|message)$/, () => {});
      context.on('weberror', (webError) => errors.push(webError.error().stack));
      context.on('console', (message) => {
        if (message.type() !== 'error' || NETWORK_LOG_PATTERN.test(message.text())) return;
        errors.push(message.text());
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    const errorsDuringTest = [...errors];
    await Promise.all(contexts.map((context) => context.close()));
    expect(errorsDuringTest).toEqual([]);
  },

  /** Renders a clip and runs the real analysis on it. Returns the video id. */
  addVideo: async ({ backend, team }, provide) => {
    await provide(async ({ clip = {}, ...overrides } = {}) =>
      addAnalyzedVideo(backend, {
        userId: team.player,
        teamId: team.teamId,
        filePath: await renderClip(clip),
        movementLabel: 'Squat',
        practicedOn: formatCalendarDate(new Date()),
        ...overrides,
      }),
    );
  },
});

export { expect };
