import { EventEmitter } from 'node:events';
import { AppState, Platform } from 'react-native';
import { deviceRecognizer } from './device-recognizer';

const mockEvents = new EventEmitter();
const mockDevice = { hasJapaneseModel: true, isPermissionGranted: true };
const mockModule = {
  getSupportedLocales: async () => ({
    locales: ['zh-CN', 'ja-JP'],
    installedLocales: mockDevice.hasJapaneseModel ? ['zh-CN', 'ja-JP'] : ['zh-CN'],
  }),
  requestMicrophonePermissionsAsync: async () => ({ granted: mockDevice.isPermissionGranted }),
  addListener(eventName: string, listener: () => void) {
    mockEvents.on(eventName, listener);
    return { remove: () => mockEvents.off(eventName, listener) };
  },
  start: jest.fn(),
  stop: jest.fn(),
  abort: jest.fn(() => emitError('aborted')),
  setCategoryIOS: jest.fn(),
};

jest.mock('expo-speech-recognition', () => ({
  get ExpoSpeechRecognitionModule() {
    return mockModule;
  },
}));
jest.mock('@tabimikan/on-device-speech', () => ({
  supportsOnDeviceLocale: (locale: string) => locale === 'ja-JP' && mockDevice.hasJapaneseModel,
}));

function setApiLevel(apiLevel: number) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

function emitResult(transcript: string, isFinal: boolean) {
  mockEvents.emit('result', { results: [{ transcript }], isFinal });
}

function emitError(error: string) {
  mockEvents.emit('error', { error });
  mockEvents.emit('end');
}

async function startRecognition(onInterimTranscript = jest.fn()) {
  const recognition = deviceRecognizer.startRecognition({
    contextualStrings: ['袋'],
    onInterimTranscript,
  });
  await new Promise((resolve) => setImmediate(resolve));
  return recognition;
}

beforeEach(() => {
  jest.clearAllMocks();
  mockModule.setCategoryIOS.mockReset();
  mockEvents.removeAllListeners();
  Object.assign(mockDevice, { hasJapaneseModel: true, isPermissionGranted: true });
  setApiLevel(34);
});

test('requires on-device Japanese recognition', async () => {
  await startRecognition();
  expect(mockModule.start).toHaveBeenCalledWith({
    lang: 'ja-JP',
    requiresOnDeviceRecognition: true,
    interimResults: true,
    contextualStrings: ['袋'],
  });
});

test('never records without an on-device Japanese model', async () => {
  mockDevice.hasJapaneseModel = false;
  const { result } = await startRecognition();
  expect(await result).toEqual({ transcript: '', failure: 'unavailable' });
  expect(mockModule.start).not.toHaveBeenCalled();
});

test.each([
  [32, 0],
  [33, 1],
  [34, 1],
])('at Android API level %i starts %i recordings', async (apiLevel, androidStartCount) => {
  setApiLevel(apiLevel);
  await startRecognition();
  expect(mockModule.start).toHaveBeenCalledTimes(Platform.OS === 'android' ? androidStartCount : 1);
});

test('reports a denied permission without recording', async () => {
  mockDevice.isPermissionGranted = false;
  const { result } = await startRecognition();
  expect((await result).failure).toBe('permission-denied');
  expect(mockModule.start).not.toHaveBeenCalled();
});

test('reports interim transcripts, then the final one after stop', async () => {
  const onInterimTranscript = jest.fn();
  const recognition = await startRecognition(onInterimTranscript);
  emitResult('袋を', false);
  recognition.stop();
  emitResult('袋をください', true);
  mockEvents.emit('end');

  expect(onInterimTranscript).toHaveBeenCalledWith('袋を');
  expect(mockModule.stop).toHaveBeenCalledTimes(1);
  expect(await recognition.result).toEqual({ transcript: '袋をください', failure: null });
});

test.each([
  ['no-speech', 'no-speech'],
  ['speech-timeout', 'no-speech'],
  ['not-allowed', 'permission-denied'],
  ['service-not-allowed', 'unavailable'],
  ['language-not-supported', 'unavailable'],
  ['audio-capture', 'interrupted'],
])('maps the error %s to %s', async (errorCode, expectedFailure) => {
  const { result } = await startRecognition();
  emitError(errorCode);
  expect((await result).failure).toBe(expectedFailure);
});

test('reports silence when it ends with no result and no error', async () => {
  const { result } = await startRecognition();
  mockEvents.emit('end');
  expect((await result).failure).toBe('no-speech');
});

test('keeps the partial transcript when the app goes to the background', async () => {
  const { result } = await startRecognition();
  emitResult('袋を', false);
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('background');
  expect(await result).toEqual({ transcript: '袋を', failure: 'interrupted' });
});

test('reports no failure after abort', async () => {
  const recognition = await startRecognition();
  recognition.abort();
  expect(await recognition.result).toEqual({ transcript: '', failure: null });
});

test('never records when aborted during the permission prompt', async () => {
  const recognition = deviceRecognizer.startRecognition({
    contextualStrings: [],
    onInterimTranscript: jest.fn(),
  });
  recognition.abort();
  await recognition.result;
  expect(mockModule.start).not.toHaveBeenCalled();
});

test('removes its listeners and restores the iOS audio session at the end', async () => {
  await startRecognition();
  mockEvents.emit('end');
  expect(mockEvents.eventNames()).toEqual([]);
  expect(mockModule.setCategoryIOS).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test('keeps the transcript when a phone call holds the iOS audio session', async () => {
  mockModule.setCategoryIOS.mockImplementation(() => {
    throw new Error('Insufficient priority');
  });
  const { result } = await startRecognition();
  emitResult('袋を', false);
  emitError('interrupted');
  expect(await result).toEqual({ transcript: '袋を', failure: 'interrupted' });
});
