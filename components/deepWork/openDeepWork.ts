import { router } from 'expo-router';

/** Shows the countdown or the summary of a session. It does not add a second copy of the screen. */
export function openDeepWork(sessionId: string): void {
  router.navigate({ pathname: '/deep-work', params: { id: sessionId } });
}
