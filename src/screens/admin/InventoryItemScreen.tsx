export default function InventoryItemScreen(): null {
  return null;
}
