import { use } from 'react';
import { useStore } from 'zustand';
import { AppStoreContext } from '@/contexts/AppStoreContext';
import type { Services } from '@/lib/services';
import type { AppState } from '@/lib/state/app-state';
import type { Actions, AppStore } from '@/lib/state/create-app-store';

function useAppStore(): AppStore {
  const app = use(AppStoreContext);
  if (!app) throw new Error('This component must be inside AppStoreProvider');
  return app;
}

export function useAppState<Part>(select: (state: AppState) => Part): Part {
  return useStore(useAppStore().store, select);
}

export function useActions(): Actions {
  return useAppStore().actions;
}

export function useServices(): Services {
  return useAppStore().services;
}
