import type { FileSharingService } from './fileSharing';

export const fileSharing: FileSharingService = {
  async share({ name, mimeType, content }) {
    const anchor = document.createElement('a');
    anchor.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    anchor.download = name;
    anchor.click();
    URL.revokeObjectURL(anchor.href);
  },
};
