export default function DrawingScreen(): null {
  return null;
}
