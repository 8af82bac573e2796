import { useSegments } from 'expo-router';

export function useIsModalOpen(): boolean {
  return useSegments()[0] === '(modals)';
}
