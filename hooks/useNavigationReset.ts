import { useNavigation } from 'expo-router';

/**
 * Returns a function that opens the Dashboard as at launch. Every screen is remounted, so no
 * filter or editor keeps the id of a record that no longer exists.
 */
export function useNavigationReset(): () => void {
  const rootNavigation = useNavigation('/');

  return () => {
    rootNavigation.dispatch({
      type: 'RESET',
      payload: { ...rootNavigation.getState(), index: 0, routes: [{ name: '(main)' }] },
    });
  };
}
