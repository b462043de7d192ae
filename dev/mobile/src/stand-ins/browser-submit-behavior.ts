/** react-native-web ignores `submitBehavior`, and blurs a multiline input that submits on Enter. */
export function keepFocusAfterSubmit(): void {
  document.addEventListener(
    'keydown',
    ({ key, target }) => {
      if (key !== 'Enter' || !(target instanceof HTMLTextAreaElement)) return;
      // The blur runs in a zero-delay timer that starts after this listener.
      setTimeout(() => setTimeout(() => target.focus()));
    },
    { capture: true },
  );
}
