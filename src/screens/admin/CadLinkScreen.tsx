export default function CadLinkScreen(): null {
  return null;
}
