/** An interaction that reaches a transient state. `label` is a control's accessible name. */
export type GalleryStep =
  | { kind: 'tap'; label: string }
  | { kind: 'type'; text: string }
  | { kind: 'scroll-to-end' }
  | { kind: 'scroll-to-label'; label: string }
  | { kind: 'wait-for-text'; text: string }
  | { kind: 'wait'; durationMs: number };

/** What the dev app exposes as `globalThis.gallery` to the screenshot script. */
interface GalleryControl {
  states: { id: string; steps: GalleryStep[] }[];
  openState(stateId: string): void;
}

declare global {
  var gallery: GalleryControl | undefined;
  var setFontScale: ((fontScale: number) => void) | undefined;
}
