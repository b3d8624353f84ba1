export {WalletCertificationScreen} from './certifications/WalletCertificationScreen';
export {WalletFilesScreen} from './certifications/WalletFilesScreen';
export {WalletMedicalScreen} from './medical/WalletMedicalScreen';
export {WalletScreen} from './WalletScreen';
