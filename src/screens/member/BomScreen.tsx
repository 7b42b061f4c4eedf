export default function BomScreen(): null {
  return null;
}
