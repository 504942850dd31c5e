import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import { PAGE_PATHS, TAB_PATHS, type RootRoutes } from './routes';

/** Gives every screen an address in the browser. Phones open no links. */
export const linking: LinkingOptions<RootRoutes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: { screens: { Tabs: { screens: TAB_PATHS }, ...PAGE_PATHS } },

  /** After a reload, a page lies on those that its path passes through, so its back arrow leads up. */
  getStateFromPath(path, config) {
    const segments = path.replace(/\?.*/, '').split('/').filter(Boolean);
    const ancestors = segments.map((_, depth) => `/${segments.slice(0, depth).join('/')}`);
    const routes = [...ancestors, path].flatMap(
      (step) => getStateFromPath(step, config)?.routes ?? [],
    );
    const tabs = routes.filter((route) => route.name === 'Tabs').slice(-1);
    return { routes: [...tabs, ...routes.filter((route) => route.name !== 'Tabs')] };
  },
};
