export default function OrderingScreen(): null {
  return null;
}
