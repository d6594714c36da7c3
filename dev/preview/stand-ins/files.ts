import type { FilePicker, PickedFile, SharedFile } from '../../../src/platform/platform';

async function pickFile(accept: string): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  await new Promise(resolve => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });

  const file = input.files?.[0];
  if (!file) {
    return null;
  }
  return {
    sizeBytes: file.size,
    appendTo: (formData, fieldName) => formData.append(fieldName, file),
  };
}

export const filePicker: FilePicker = {
  pickPhoto: () => pickFile('image/*'),
  pickDocument: () => pickFile('image/*,application/pdf'),
};

export async function downloadFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}
