import { createScriptedModel } from '@tabimikan/dev-functions/src/scripted-model';
import { CHECKOUT_ID } from '@tabimikan/dev-mobile/src/gallery/sample-data';
import { FAKE_UTTERANCE_MS } from '@tabimikan/dev-mobile/src/stand-ins/fake-synthesizer';
import { CLOSING_LINE_DELAY_MS } from '@tabimikan/mobile/src/features/practice/usePracticeExit';
import type { Settings } from '@tabimikan/mobile/src/state/settings/settings.store';
import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressButton, renderApp } from './render-app';
import { countFreeSessions } from './runtime-actions';
import type { TestDevice } from './test-device';

const CHUNK_DELAY_MS = 20;

export const OPENING_LINE = 'いらっしゃいませ。レジ袋はご利用ですか。';

/** One line for each task of the checkout, in order. */
export const CHECKOUT_LINES = [
  'はい、一枚お願いします。',
  '持っていません。',
  'カードでお願いします。',
  'レシートをお願いします。',
] as const;

/** Starts the checkout on the server, then launches the app at Practice, as after a restart. */
export async function resumeCheckout(device: TestDevice, settings: Partial<Settings> = {}) {
  const runtime = device.launchRuntime();
  runtime.settings.changeSettings(settings);
  await runtime.startPractice(runtime.catalog.getSubScene(CHECKOUT_ID));
  await renderApp(device, { name: 'Practice' });
}

/** Starts the checkout from its Sub-scene screen. */
export async function startCheckout(device: TestDevice, settings: Partial<Settings> = {}) {
  const consentedProviderName = device.services.operator.aiProviderName;
  device.launchRuntime().settings.changeSettings({ consentedProviderName, ...settings });
  await renderApp(device, {
    name: 'SubScene',
    params: { subSceneId: CHECKOUT_ID, shouldStart: true },
  });
  await screen.findByLabelText(OPENING_LINE);
}

export async function restartAtPractice(device: TestDevice) {
  screen.unmount();
  await renderApp(device, { name: 'Practice' });
}

export function getComposerInput() {
  return screen.getByLabelText('输入日语或罗马字');
}

export function typeText(text: string) {
  fireEvent.changeText(getComposerInput(), text);
}

export async function sendTurns(...texts: string[]) {
  for (const text of texts) {
    typeText(text);
    await pressButton('发送');
  }
}

/** Delays the scripted model's output, so that a turn stays in flight while time advances. */
export function slowDownModel(device: TestDevice) {
  device.server.model = createScriptedModel({ chunkDelayMs: CHUNK_DELAY_MS });
}

export function delayServerResponses({ server }: TestDevice, latencyMs: number) {
  const { handleRequest } = server;
  server.handleRequest = async (...args) => {
    await new Promise((resolve) => setTimeout(resolve, latencyMs));
    return handleRequest(...args);
  };
}

/** Advances time in steps of one chunk until the slow model's reply is complete. */
export async function streamReply(onChunk: () => void = () => {}) {
  while (screen.queryByLabelText('对方正在回复') !== null) {
    onChunk();
    await advanceTime(CHUNK_DELAY_MS);
  }
}

export async function waitForClosingLine() {
  await advanceTime(FAKE_UTTERANCE_MS);
  await advanceTime(CLOSING_LINE_DELAY_MS);
}

export function readActiveSession(device: TestDevice) {
  return device.launchRuntime().currentSession.getActiveSession();
}

export function readClosedSession(device: TestDevice) {
  return device.launchRuntime().history.readSession(0);
}

export function readFreeSessionCount(device: TestDevice) {
  return countFreeSessions(device, device.launchRuntime());
}
