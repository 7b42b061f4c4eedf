import { accountCalls } from '@/domain/api/accounts';
import { useRead, type Read } from '../api/useRead';

export const useAccount = (): Read<typeof accountCalls.read> => useRead(accountCalls.read, {});
