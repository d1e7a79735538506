import type { PickedFile, PickerSource } from '@/platform/PlatformServices';

export function pickFile(source: PickerSource): Promise<PickedFile | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.hidden = true;
    input.accept = source === 'files' ? 'image/*,.heic,.pdf' : 'image/*,.heic';
    if (source === 'camera') {
      input.capture = 'environment';
    }
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(
        file
          ? {
              name: file.name,
              sizeBytes: file.size,
              readBytes: async () => new Uint8Array(await file.arrayBuffer()),
            }
          : null,
      );
    };
    document.body.append(input);
    input.click();
  });
}
