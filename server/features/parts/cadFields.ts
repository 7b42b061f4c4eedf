import type { PartRow } from './load';

/** The fields that follow CAD until someone edits them, each with the column holding CAD's value. */
export const CAD_COLUMNS = {
  name: 'cadName',
  partNumber: 'cadPartNumber',
  material: 'cadMaterial',
  quantity: 'cadQuantity',
  classification: 'cadClassification',
} as const;
export type CadField = keyof typeof CAD_COLUMNS;

export const editedFieldsOf = (part: Pick<PartRow, 'editedFields'>): CadField[] =>
  JSON.parse(part.editedFields) as CadField[];

/** A field set to CAD's own value follows CAD again. */
export function editedFieldsAfter(part: PartRow, edit: Partial<Pick<PartRow, CadField>>): CadField[] {
  const edited = editedFieldsOf(part);
  return (Object.keys(CAD_COLUMNS) as CadField[]).filter((field) => {
    const value = edit[field];
    if (value === undefined) return edited.includes(field);
    return value !== part[CAD_COLUMNS[field]] && (value !== part[field] || edited.includes(field));
  });
}
