import { screen } from 'expo-router/testing-library';

import { renderApp } from './renderApp';
import {
  ARCHIVED_ACTIVITY,
  ARCHIVED_PROJECT,
  buildEntryAt,
  buildLogOptions,
  SUPPORT,
  TRAILMARK,
} from './timeLogFixtures';

export const TABLES_ROW = /^Tables, /;
export const INBOX_ROW = /^Inbox, /;

export function renderLog(options: Parameters<typeof renderApp>[0] = {}) {
  const entries = [
    buildEntryAt('2027-01-21T09:00', 150, { note: 'Tables\nSecond line' }),
    buildEntryAt('2027-01-21T11:15', 45, {
      note: 'Inbox',
      projectId: TRAILMARK.id,
      activityId: SUPPORT.id,
    }),
    buildEntryAt('2027-01-17T09:00', 50, {
      note: 'Essay',
      source: 'deepwork',
      projectId: ARCHIVED_PROJECT.id,
      activityId: ARCHIVED_ACTIVITY.id,
    }),
  ];
  return renderApp({ url: '/time', ...buildLogOptions(entries), ...options });
}

export function listRowTitles() {
  return ['Tables', 'Inbox', 'Essay'].filter((title) => screen.queryByText(title));
}
