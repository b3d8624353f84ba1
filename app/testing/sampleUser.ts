import type {User} from '@dive/domain/models/account';

export const sampleUser: User = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'diver@example.com',
  role: 'diver',
  displayName: 'Sample Diver',
  country: 'NZ',
  units: 'metric',
  certLevel: 'open_water',
  operatorId: null,
  mustChangePassword: false,
  hasRecoveryCode: true,
  createdAt: '2026-01-01T00:00:00Z',
  deletionRequestedAt: null,
};
