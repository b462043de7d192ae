import { Dimensions, type TextProps } from 'react-native';

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** react-native-web drops the scaling props, so they are read from the element's React fiber. */
function getMaxScale(element: HTMLElement): number {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
  let fiber: Fiber | null = fiberKey === undefined ? null : Reflect.get(element, fiberKey);
  for (; fiber !== null; fiber = fiber.return) {
    const props = fiber.memoizedProps;
    if (props?.allowFontScaling === false) return 1;
    if (props?.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
  }
  return Infinity;
}

/** Imitates the phone's text-size setting for every screen that mounts after this call. */
export function imitateFontScale(fontScale: number): void {
  if (fontScale === 1) return;
  Object.assign(Dimensions.get('window'), { fontScale });
  const scaledElements = new WeakSet<HTMLElement>();

  function scaleNewText(): void {
    // All sizes are read before any is written, because a span inherits its parent's.
    const sizes = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)]
      .filter((element) => !scaledElements.has(element))
      .filter((element) => element.tagName !== 'SPAN' || element.style.fontSize !== '')
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
      });
    for (const { element, fontSize, lineHeight } of sizes) {
      const scale = Math.min(fontScale, getMaxScale(element));
      scaledElements.add(element);
      element.style.fontSize = `${fontSize * scale}px`;
      element.style.lineHeight = `${lineHeight * scale}px`;
    }
  }

  new MutationObserver(scaleNewText).observe(document.body, { childList: true, subtree: true });
}
