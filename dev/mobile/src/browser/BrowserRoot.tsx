import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import lottiePlayerUrl from '@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm';
import type { CSSProperties, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { DevApp } from '../DevApp';
import { imitateFontScale } from '../stand-ins/browser-font-scale';
import { keepFocusAfterSubmit } from '../stand-ins/browser-submit-behavior';
import { browserPlatform } from './browser-platform';

const MAX_PHONE_WIDTH = 600;
const NOTCHED_PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const SMALL_PHONE_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };
const MAX_SMALL_PHONE_HEIGHT = 667;

const PAGE_STYLE: CSSProperties = {
  background: '#DED8CD',
  display: 'grid',
  flex: 1,
  placeItems: 'center',
};
const FRAME_STYLE: CSSProperties = {
  border: 0,
  borderRadius: 40,
  boxShadow: '0 12px 48px #0003',
  height: 'min(844px, 96vh)',
  width: 390,
};

const isWideWindow = window.innerWidth > MAX_PHONE_WIDTH;
setWasmUrl(lottiePlayerUrl);
keepFocusAfterSubmit();
globalThis.setFontScale = imitateFontScale;

/** A wide window shows the app in a frame, so that modals and window sizes match a phone's. */
export function BrowserRoot(): ReactElement {
  const { width, height } = useWindowDimensions();
  if (isWideWindow) {
    return (
      <main style={PAGE_STYLE}>
        <iframe src={window.location.href} style={FRAME_STYLE} title="旅橘日语" />
      </main>
    );
  }
  const insets = height > MAX_SMALL_PHONE_HEIGHT ? NOTCHED_PHONE_INSETS : SMALL_PHONE_INSETS;
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={insets}>
        <DevApp platform={browserPlatform} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
