export async function readLocalFile(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}
