import type { CadLink } from './cadLinks';

/** The side panel's pages: the only ones that cloud CAD may frame. */
export const isPanelPath = (pathname: string): boolean => /^\/app\/panel(\/|$)/.test(pathname);

/** What cloud CAD has open beside the panel. Unsigned, so it only ever picks a robot. */
export interface CadPlace {
  documentId: string | null;
  elementId: string | null;
}

/** The robot linked to that very assembly, or else to another in its document. */
export function robotLinkedTo(
  { documentId, elementId }: CadPlace,
  links: Iterable<CadLink>,
): string | undefined {
  const inDocument = [...links].filter((link) => documentId && link.documentId === documentId);
  return (inDocument.find((link) => link.elementId === elementId) ?? inDocument[0])?.robotId;
}
