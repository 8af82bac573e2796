import { type Href, router, usePathname } from 'expo-router';
import { useState } from 'react';

import { type Destination, SETTINGS_DESTINATION, TAB_DESTINATIONS } from './destinations';
import { useIsModalOpen } from './useIsModalOpen';

const DESTINATIONS = [...Object.values(TAB_DESTINATIONS), SETTINGS_DESTINATION];

interface SideNavigation {
  destinations: Destination[];
  /** True when the current screen is `path` or below it. */
  isActivePath: (path: string) => boolean;
  /** Opens `href` in place of the pushed screens, so that the stack does not grow. */
  openSection: (href: Href) => void;
}

/** Returns the current pathname or, while a modal is open, that of the screen behind it. */
function useMainPathname(): string {
  const pathname = usePathname();
  const isModalOpen = useIsModalOpen();
  const [mainPathname, setMainPathname] = useState(isModalOpen ? '/' : pathname);
  if (!isModalOpen && pathname !== mainPathname) setMainPathname(pathname);
  return mainPathname;
}

/** `dashboardPaths` are the sections without an item of their own. They select Dashboard. */
export function useSideNavigation(dashboardPaths: string[]): SideNavigation {
  const mainPathname = useMainPathname();
  const pathname = dashboardPaths.some((path) => mainPathname.startsWith(path))
    ? '/'
    : mainPathname;
  return {
    destinations: DESTINATIONS,
    isActivePath: (path) => pathname === path || pathname.startsWith(`${path}/`),
    openSection(href) {
      if (router.canDismiss()) router.dismissAll();
      router.navigate(href);
    },
  };
}
