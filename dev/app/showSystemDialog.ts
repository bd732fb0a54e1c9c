/** Stands in for a screen of the phone's system. Resolves to the key of the pressed button, or to undefined. */
export function showSystemDialog<Choice extends string>(
  title: string,
  text: string,
  choiceLabels: Record<Choice, string>,
): Promise<Choice | undefined> {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.ariaLabel = title;
  dialog.style.cssText = 'border: 0; border-radius: 12px; padding: 20px; font: 16px system-ui';
  const form = dialog.appendChild(Object.assign(document.createElement('form'), { method: 'dialog' }));
  form.style.cssText = 'display: grid; gap: 12px; white-space: pre-wrap; overflow-wrap: anywhere';
  form.append(text);
  for (const [value, textContent] of Object.entries<string>(choiceLabels)) {
    const button = form.appendChild(Object.assign(document.createElement('button'), { value, textContent }));
    button.style.cssText = 'min-height: 48px; font: inherit';
  }
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve((dialog.returnValue as Choice) || undefined);
    });
  });
}
