import {skipToken} from '@reduxjs/toolkit/query';
import {useWalletFileQuery} from '../../../store/wallet';
import type {Query} from '../../generic/query';

/** In base64. A file never changes, so it is decrypted once. */
export function useFileContent(id: string | undefined): Query<string> {
  return useWalletFileQuery(id ?? skipToken, {
    refetchOnMountOrArgChange: false,
    refetchOnFocus: false,
  });
}
