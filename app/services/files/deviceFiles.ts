import {
  CachesDirectoryPath,
  copyFile,
  exists,
  mkdir,
  moveFile,
  readFile,
  stat,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import {fromByteArray} from 'base64-js';
import {Linking} from 'react-native';
import {Image as Compressor} from 'react-native-compressor';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {randomId} from '../randomId';
import {shrinkPhoto} from './shrinkPhoto';
import type {DeviceFiles, LocalFile} from './types';
import {WORKING_COPIES} from './workingCopies';

/** Every working copy goes here, so that one deletion removes them all. */
const FOLDER = `${CachesDirectoryPath}/${WORKING_COPIES}`;

const PICKER_FOLDERS = [CachesDirectoryPath, TemporaryDirectoryPath];

const toPath = (uri: string): string =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''));
const toUri = (path: string): string => `file://${encodeURI(path)}`;

async function adopt(
  uri: string,
  transfer = moveFile,
): Promise<Pick<LocalFile, 'uri' | 'size'>> {
  const path = `${FOLDER}/${randomId()}.${uri.split('.').pop()}`;
  await mkdir(FOLDER);
  await transfer(toPath(uri), path);
  return {uri: toUri(path), size: (await stat(path)).size};
}

function outcomeOf(error: unknown): 'cancelled' | 'failed' {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return 'cancelled';
  }
  console.warn('The document picker failed', error);
  return 'failed';
}

export const deviceFiles: DeviceFiles = {
  async chooseDocument(kind) {
    try {
      const [picked] = await pick({
        type: kind === 'pdf' ? types.pdf : types.allFiles,
      });
      // Android's content:// addresses expire and may report no size.
      const [copy] = await keepLocalCopy({
        files: [{uri: picked.uri, fileName: `document.${kind}`}],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') {
        throw new Error(copy.copyError);
      }
      const file = {
        ...(await adopt(copy.localUri)),
        name: picked.name ?? 'document',
        type: picked.type ?? 'application/octet-stream',
      };
      return {outcome: 'chosen', file};
    } catch (error) {
      return {outcome: outcomeOf(error)};
    }
  },

  async choosePhoto(source, maxBytes) {
    const launch = source === 'camera' ? launchCamera : launchImageLibrary;
    // At quality 1, HEIC bytes arrive labelled as JPEG.
    const reply = await launch({mediaType: 'photo', quality: 0.9});
    const taken = reply.assets?.[0]?.uri;
    if (reply.didCancel) {
      return {outcome: 'cancelled'};
    }
    if (!taken) {
      return {outcome: reply.errorCode === 'permission' ? 'denied' : 'failed'};
    }
    const choice = await shrinkPhoto(
      maxBytes,
      async ({longestSide, quality}) => {
        const shrunk = await Compressor.compress(taken, {
          compressionMethod: 'manual',
          maxWidth: longestSide,
          maxHeight: longestSide,
          quality,
          output: 'jpg',
        });
        // Android gives the original back if that is smaller; the next step needs it.
        const isOriginal = shrunk.split('/').pop() === taken.split('/').pop();
        return adopt(shrunk, isOriginal ? copyFile : moveFile);
      },
    );
    // The picker's own copy is full size, and still says where it was taken.
    if (PICKER_FOLDERS.some(folder => toPath(taken).includes(folder))) {
      await unlink(toPath(taken)).catch(console.warn);
    }
    return choice;
  },

  readText: file => readFile(toPath(file.uri), 'utf8'),

  toForm({uri, name, type}) {
    const form = new FormData();
    // React Native reads the file from `uri` as it sends.
    form.append('file', {uri, name, type} as unknown as Blob);
    return form;
  },

  async save(fileName, mimeType, bytes) {
    // iOS names the saved file after its source.
    const path = `${FOLDER}/${fileName.replace(/[/\\#?]/g, '-')}`;
    try {
      await mkdir(FOLDER);
      await writeFile(path, fromByteArray(new Uint8Array(bytes)), 'base64');
      const [saved] = await saveDocuments({
        sourceUris: [toUri(path)],
        fileName,
        mimeType,
      });
      return saved.error ? 'failed' : 'saved';
    } catch (error) {
      return outcomeOf(error);
    }
  },

  async discardCopies() {
    if (await exists(FOLDER)) {
      await unlink(FOLDER);
    }
  },

  openSettings: () => Linking.openSettings(),
};
