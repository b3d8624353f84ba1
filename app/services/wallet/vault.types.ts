export type Bytes = Uint8Array<ArrayBuffer>;

/** One account's encrypted entries on this device. */
export interface Vault {
  names(): Promise<string[]>;
  /** Rejects if the entry was damaged or its key is lost. */
  read(name: string): Promise<Bytes | undefined>;
  write(name: string, bytes: Bytes): Promise<void>;
  remove(name: string): Promise<void>;
  /** Removes the key and every entry. */
  wipe(): Promise<void>;
}
