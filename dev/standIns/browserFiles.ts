import type { Files } from '@ringbook/phone/services/files';
import { getSwitch } from './switches';

/** A download for the share sheet, and an upload for the document picker. */
export const browserFiles: Files = {
  async shareCsv(fileName, text) {
    if (getSwitch('sharing') === 'fails') throw new Error('The sharing switch is set to "fails"');
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.hidden = true;
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        input.remove();
        resolve(file ? { byteCount: file.size, readText: () => file.text() } : null);
      };
      document.body.append(input);
      input.click();
    }),
};
