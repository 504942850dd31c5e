import { createContext, useEffect, useState, type ReactNode } from 'react';
import type { Services } from '@/lib/services';
import { createAppStore, type AppStore } from '@/lib/state/create-app-store';

interface Props {
  services: Services;
  children: ReactNode;
}

export const AppStoreContext = createContext<AppStore | undefined>(undefined);

/** Makes the store from the services, and keeps it in step with other browser tabs. */
export function AppStoreProvider({ services, children }: Props): ReactNode {
  const [app] = useState(() => createAppStore(services));

  useEffect(() => {
    void app.actions.loadSettings();
    return app.services.tripStore.onOutsideChange(app.actions.reload);
  }, [app]);

  return <AppStoreContext value={app}>{children}</AppStoreContext>;
}
