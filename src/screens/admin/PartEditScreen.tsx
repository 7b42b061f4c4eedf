export default function PartEditScreen(): null {
  return null;
}
