import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface SharedFile {
  name: string;
  mimeType: string;
  content: ArrayBuffer;
}

export interface FileSharingService {
  /** Opens the share sheet on a phone, and downloads the file on the web. */
  share(file: SharedFile): Promise<void>;
}

export const fileSharing: FileSharingService = {
  async share({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(new Uint8Array(content));
    await shareAsync(file.uri, { mimeType });
  },
};
