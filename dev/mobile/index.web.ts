import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { BrowserRoot } from './src/browser/BrowserRoot';

registerRootComponent(BrowserRoot);
