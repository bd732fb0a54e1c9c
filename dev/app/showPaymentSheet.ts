const CHOICE_LABELS = {
  unfinished: 'Оплатити',
  pending: 'Відкласти оплату',
  failed: 'Відхилити картку',
  cancelled: 'Скасувати',
};

type Choice = keyof typeof CHOICE_LABELS;

/** Stands in for the store's payment sheet, with a button for each result that the real one can have. */
export function showPaymentSheet(productId: string): Promise<Choice> {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.ariaLabel = 'Тестовий магазин';
  dialog.style.cssText = 'border: 0; border-radius: 12px; padding: 20px; font: 16px system-ui';
  const form = dialog.appendChild(Object.assign(document.createElement('form'), { method: 'dialog' }));
  form.style.cssText = 'display: grid; gap: 12px';
  form.append(`Тестовий магазин: ${productId}. Кошти не списуються.`);
  for (const [value, textContent] of Object.entries(CHOICE_LABELS)) {
    const button = form.appendChild(Object.assign(document.createElement('button'), { value, textContent }));
    button.style.cssText = 'min-height: 48px; font: inherit';
  }
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve((dialog.returnValue || 'cancelled') as Choice);
    });
  });
}
