import { router } from 'expo-router';

export function openRuleModal(id: string): void {
  router.navigate({ pathname: '/recurring-rule', params: { id } });
}
