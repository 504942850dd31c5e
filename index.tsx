import { registerRootComponent } from 'expo';
import { preventAutoHideAsync as keepSplash } from 'expo-splash-screen';
import { LeguaApp } from '@/app/legua-app';
import { keepAvailableOffline } from '@/lib/device/offline';
import { deviceServices } from '@/lib/device/services';

void keepSplash();
keepAvailableOffline();
registerRootComponent(() => <LeguaApp services={deviceServices} />);
