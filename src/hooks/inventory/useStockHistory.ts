import { inventoryCalls } from '@/domain/api/inventory';
import { useRead, type Read } from '../api/useRead';

export const useStockHistory = (itemId: string, page: number): Read<typeof inventoryCalls.history> =>
  useRead(inventoryCalls.history, { params: { id: itemId }, query: { page } });
