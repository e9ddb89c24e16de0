/** Opens the browser's file chooser. Null when it is cancelled. */
export function chooseFile(accept = ''): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = input.oncancel = (): void => resolve(input.files?.[0] ?? null);
    input.click();
  });
}
