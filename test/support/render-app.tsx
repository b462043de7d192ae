import type { StackRoute } from '@tabimikan/dev-mobile/src/gallery/gallery-state';
import { createNavigationState } from '@tabimikan/dev-mobile/src/gallery/navigation-state';
import { App } from '@tabimikan/mobile/src/bootstrap/App';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { TestDevice } from './test-device';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Runs the timers and promises that fall due within `durationMs`. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the whole app, at Home or with `route` open. Call `screen.unmount()` to kill it. */
export async function renderApp(device: TestDevice, route?: StackRoute) {
  render(
    <SafeAreaProvider>
      <App
        services={device.services}
        initialNavigationState={route && createNavigationState(route)}
      />
    </SafeAreaProvider>,
  );
  await advanceTime();
}

/** Finds Chinese text whose 「」 quotations are rendered with word joiners. */
export function getByQuotedText(text: string) {
  return screen.getByText(text, { normalizer: (value) => value.replaceAll('\u2060', '') });
}

async function pressElement(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp) {
  return pressElement('button', name);
}

export function pressTab(name: string) {
  return pressElement('tab', name);
}
