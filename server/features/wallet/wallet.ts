import type {Wallet} from '@dive/domain/models/wallet';
import type {Context} from '../../context';
import {listCertifications} from './certifications';
import {listAttachedFiles, readFile} from './files';
import {readMedical} from './medical';
import {listReaders} from './sharing';

export async function readWallet(
  context: Context,
  userId: string,
  maxReaders?: number,
): Promise<Wallet> {
  const [certifications, files, medical, readers] = await Promise.all([
    listCertifications(context, userId),
    listAttachedFiles(context, userId),
    readMedical(context, userId),
    listReaders(context, userId, maxReaders),
  ]);
  return {certifications, files, medical, readers};
}

export async function collectWallet(
  context: Context,
  userId: string,
): Promise<Record<string, unknown>> {
  const wallet = await readWallet(context, userId, Number.MAX_SAFE_INTEGER);
  const certificationFiles = [];
  for (const file of wallet.files) {
    const {bytes} = await readFile(context, userId, file.id);
    certificationFiles.push({...file, base64: bytes.toString('base64')});
  }
  return {
    certifications: wallet.certifications,
    certificationFiles,
    medicalRecord: wallet.medical,
    medicalRecordReaders: wallet.readers,
  };
}
