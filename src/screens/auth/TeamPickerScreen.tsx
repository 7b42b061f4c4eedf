export default function TeamPickerScreen(): null {
  return null;
}
