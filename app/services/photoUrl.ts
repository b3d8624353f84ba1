import type {PhotoSize} from '@dive/domain/models/photo';
import {serverAddress} from './serverAddress';

export function photoUrl(id: string, size: PhotoSize = 'full'): string {
  return `${serverAddress}/photos/${id}?size=${size}`;
}
