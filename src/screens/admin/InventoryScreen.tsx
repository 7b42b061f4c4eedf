export default function InventoryScreen(): null {
  return null;
}
