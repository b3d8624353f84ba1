import type {
  Certification,
  Wallet,
  WalletFile,
} from '@dive/domain/models/wallet';
import type {TFunction} from 'i18next';

export function filesOf(wallet: Wallet, card: Certification): WalletFile[] {
  return card.files.flatMap(id => wallet.files.filter(file => file.id === id));
}

/** A card with no level, such as nitrox, is still a certification. */
export function levelName(t: TFunction, level: Certification['level']): string {
  return level === 'none' ? t('wallet.card.noLevel') : t(`levels.${level}`);
}

export function dataUri(file: WalletFile, base64: string): string {
  return `data:${file.type};base64,${base64}`;
}
