import type { FolderFile } from '@/domain/cards/card-listing';

export function pickFolder(): Promise<FolderFile[] | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.webkitdirectory = true;
  return new Promise((resolve) => {
    input.addEventListener('cancel', () => resolve(undefined));
    input.addEventListener('change', () =>
      resolve(
        Array.from(input.files ?? [], (file) => ({
          path: file.webkitRelativePath,
          modifiedAt: file.lastModified,
        })),
      ),
    );
    input.click();
  });
}
