/** The dev entry point: the app's own root component, with stand-ins. Reload to get the menu back. */
import { registerRootComponent } from 'expo';
import { useState, type ReactNode } from 'react';
import { LeguaApp } from '@/app/legua-app';
import type { Services } from '@/lib/services';
import { ScenarioMenu } from './ScenarioMenu';

function Demo(): ReactNode {
  const [services, setServices] = useState<Services>();
  if (services) return <LeguaApp services={services} />;
  return <ScenarioMenu onChoose={(scenario) => setServices(scenario.services())} />;
}

registerRootComponent(Demo);
