export default function MachinesScreen(): null {
  return null;
}
