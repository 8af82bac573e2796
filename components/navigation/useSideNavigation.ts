import { type Href, router, usePathname } from 'expo-router';

import { type Destination, SETTINGS_DESTINATION, TAB_DESTINATIONS } from './destinations';

const DESTINATIONS = [...Object.values(TAB_DESTINATIONS), SETTINGS_DESTINATION];

interface SideNavigation {
  destinations: Destination[];
  /** True when the current screen is `path` or below it. */
  isActivePath: (path: string) => boolean;
  /** Opens `href` in place of the pushed screens, so that the stack does not grow. */
  openSection: (href: Href) => void;
}

export function useSideNavigation(): SideNavigation {
  const pathname = usePathname();
  return {
    destinations: DESTINATIONS,
    isActivePath: (path) => pathname === path || pathname.startsWith(`${path}/`),
    openSection(href) {
      if (router.canDismiss()) router.dismissAll();
      router.navigate(href);
    },
  };
}
