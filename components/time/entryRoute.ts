import { router } from 'expo-router';

/** What the entry form opens: the entry with `id`, or a new entry, optionally for a project. */
export interface EntryTarget {
  id?: string;
  projectId?: string;
}

export function openEntryModal(target: EntryTarget): void {
  router.navigate({ pathname: '/time-entry', params: { ...target } });
}
