import type { TextFile } from '../fakeFileStore';

/** Resolves to null if the user cancels. */
export async function pickBrowserFile(): Promise<TextFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  return file ? { name: file.name, content: await file.text() } : null;
}
