import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  unlink,
} from '@dr.pogodin/react-native-fs';

/** Both native projects keep the documents folder out of backups. */
export const VAULTS_FOLDER = `${DocumentDirectoryPath}/wallet`;

/** The PDF viewer needs a plain file, which is here only while it shows. */
export const OPEN_PDFS_FOLDER = `${CachesDirectoryPath}/open-pdfs`;

export async function removePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}
