import { useIsFocused } from '@react-navigation/native';
import {
  createElement,
  startTransition,
  useEffect,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';
import { useAppState } from '@/hooks/use-app-state';

type Screens = typeof import('./later-screens');

interface Props {
  route: { name: keyof Screens };
}

let loaded: Screens | undefined;

async function load(): Promise<Screens> {
  loaded ??= await import('./later-screens');
  return loaded;
}

/**
 * Shows the screen that its route names, whose code start-up does not wait for. A screen mounted in
 * the background is drawn once the trips have loaded, without holding up a touch.
 */
export function LaterScreen({ route }: Props): ReactNode {
  const [screens, setScreens] = useState(loaded);
  const [failure, setFailure] = useState<unknown>();
  const hasTrips = useAppState((state) => state.tripsCondition !== 'loading');
  const isInFront = useIsFocused();
  const isDue = !screens && (isInFront || hasTrips);

  useEffect(() => {
    if (isDue) load().then((all) => startTransition(() => setScreens(all)), setFailure);
  }, [isDue]);

  if (failure && isInFront) throw failure;
  return screens && createElement(screens[route.name] as ComponentType<Props>, { route });
}
