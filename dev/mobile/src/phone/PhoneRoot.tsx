import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DevApp } from '../DevApp';
import { phonePlatform } from './phone-platform';

export function PhoneRoot(): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <DevApp platform={phonePlatform} />
    </SafeAreaProvider>
  );
}
