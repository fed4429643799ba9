/**
 * react-native-web ignores `submitBehavior`, so Return would add a line break to a multiline field
 * that submits on a phone. In the preview it presses the button beside such a field instead.
 */
export function submitOnReturn(): void {
  document.addEventListener(
    'keydown',
    (event) => {
      const field = event.target;
      const isReturn = event.key === 'Enter' && !event.shiftKey && !event.isComposing;
      if (isReturn && field instanceof HTMLTextAreaElement && field.enterKeyHint === 'send') {
        event.preventDefault();
        if (field.value.trim() !== '' && field.nextElementSibling instanceof HTMLElement) {
          field.nextElementSibling.click();
        }
      }
    },
    { capture: true },
  );
}
