import type {MedicalChange, MedicalRecord} from '@dive/domain/models/wallet';
import {eq} from 'drizzle-orm';
import type {Context} from '../../context';
import {changingWallet} from './lock';
import {medicalRecords} from './tables';

const EMPTY: Omit<MedicalRecord, 'userId'> = {
  conditions: '',
  medications: '',
  allergies: '',
  fitToDiveUntil: null,
  emergencyName: '',
  emergencyPhone: '',
  shareWithOperators: false,
};

const sealOwner = (userId: string): string => `medical/${userId}`;

export async function readMedical(
  {db, cipher}: Context,
  userId: string,
): Promise<MedicalRecord> {
  const [row] = await db
    .select()
    .from(medicalRecords)
    .where(eq(medicalRecords.userId, userId));
  const saved =
    row && JSON.parse(cipher.open(row.sealed, sealOwner(userId)).toString());
  return {...EMPTY, ...saved, userId};
}

export function changeMedical(
  context: Context,
  userId: string,
  change: MedicalChange,
): Promise<MedicalRecord> {
  const changed = Object.entries(change).map(([field, value]) => [
    field,
    value ?? EMPTY[field as keyof MedicalChange],
  ]);
  return changingWallet(context, userId, async () => {
    const record: MedicalRecord = {
      ...(await readMedical(context, userId)),
      ...Object.fromEntries(changed),
    };
    const sealed = context.cipher.seal(
      Buffer.from(JSON.stringify(record)),
      sealOwner(userId),
    );
    await context.db
      .insert(medicalRecords)
      .values({userId, sealed})
      .onConflictDoUpdate({target: medicalRecords.userId, set: {sealed}});
    return record;
  });
}
