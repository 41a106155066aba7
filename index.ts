import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ctx } from 'expo-router/_ctx';
import { createRoot } from '@/createRoot';
import { expoPlatformServices } from '@/platform/expoServices';

// On the web each route is a chunk of its own. These lead to Home and go into the first bundle,
// because each nested chunk would cost a round trip before the next one could render.
import './app/_layout';
import './app/(auth)/_layout';
import './app/(authenticated)/_layout';
import './app/(authenticated)/setup/_layout';
import './app/(authenticated)/(member)/_layout';
import './app/(authenticated)/(member)/(tabs)/_layout';
import './app/(authenticated)/(member)/(tabs)/index';

registerRootComponent(createRoot(expoPlatformServices, ctx));
