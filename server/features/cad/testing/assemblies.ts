export const DOCUMENT = 'd'.repeat(24);
export const WORKSPACE = 'a'.repeat(24);
export const LIBRARY = 'b'.repeat(24);

export const tabId = (number) => String(number).padStart(24, 'e');
export const tabUrl = (number) =>
  `https://cad.onshape.com/documents/${DOCUMENT}/w/${WORKSPACE}/e/${tabId(number)}`;

const PROPERTIES = ['vendor', 'quantity', 'name', 'material', 'excludeFromBom', 'partNumber', 'description'];

/** A part of an assembly. Its CAD id comes from its name unless `partId` is given. */
export const part = (name, fields = {}) => ({ name, partId: name, ...fields });

/** The `source` of a part in the robot's own document. */
export const AT_HOME = { documentId: DOCUMENT, wvmType: 'w', wvmId: WORKSPACE };

export const lengthOf = (inches) => `Length=${inches * 0.0254}+meter;List_Bore=Default`;

/** A row that names the default length, and holds its real ones only in `distinctConfigurations`. */
export const shaft = (lengths, fields = {}) =>
  part('1/2" Hex (1" L)', {
    partId: 'JHD',
    partNumber: 'HEX',
    source: { fullConfiguration: lengthOf(1), distinctConfigurations: lengths.map(lengthOf) },
    ...fields,
  });

/** A non-geometric item, which has no model and no document. */
export const item = (name, quantity) =>
  part(name, {
    quantity,
    source: { nonGeometricItemId: name, documentId: undefined, elementId: null, partId: null, wvmId: null },
  });

export const assembly = (name, children, fields = {}) => ({
  name,
  children,
  partId: '',
  elementId: name,
  ...fields,
});

function rowsOf(node, indentLevel) {
  const { children = [], partId, elementId = tabId(99), configuration = 'default', ...rest } = node;
  const { standard = false, microversion = 'first', material, source, ...properties } = rest;
  const values = { quantity: 1, material: material ? { displayName: material } : 'N/A', ...properties };
  const row = {
    indentLevel,
    headerIdToValue: Object.fromEntries(PROPERTIES.map((name, index) => [`h${index}`, values[name] ?? null])),
    itemSource: {
      documentId: LIBRARY,
      elementId,
      partId,
      configuration,
      wvmType: 'v',
      wvmId: 'c'.repeat(24),
      isStandardContent: standard,
      sourceElementMicroversionId: microversion,
      ...source,
    },
  };
  return [row, ...children.flatMap((child) => rowsOf(child, indentLevel + 1))];
}

/** The BOM of these top-level parts and assemblies, in the CAD API's shape. */
export const bomOf = (nodes, name = 'Robot') => ({
  bomSource: { document: { id: DOCUMENT }, workspace: { id: WORKSPACE }, element: { id: tabId(1), name } },
  headers: PROPERTIES.map((propertyName, index) => ({ id: `h${index}`, name: 'Heading', propertyName })),
  rows: nodes.flatMap((node) => rowsOf(node, 0)),
});

/** Twelve parts in three subsystems. `without` leaves one out by name. */
export const twelveParts = (without = '') =>
  ['Intake', 'Shooter', 'Climber'].map((subsystem) =>
    assembly(
      subsystem,
      ['plate', 'shaft', 'gusset', 'spacer']
        .map((kind, index) =>
          part(`${subsystem} ${kind}`, {
            partNumber: `27-${subsystem.slice(0, 3).toUpperCase()}-00${index + 1}`,
            material: 'Aluminum 6061',
          }),
        )
        .filter(({ name }) => name !== without),
    ),
  );
