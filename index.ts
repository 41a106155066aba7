import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ctx } from 'expo-router/_ctx';
import { createRoot } from '@/createRoot';
import { expoPlatformServices } from '@/platform/expoServices';

registerRootComponent(createRoot(expoPlatformServices, ctx));
