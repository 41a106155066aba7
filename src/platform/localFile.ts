import { File } from 'expo-file-system';

/** Returns the file at `uri` in the form that `FormData` accepts. */
export async function readLocalFile(uri: string): Promise<Blob> {
  return new File(uri);
}
