import { strToU8, zipSync } from 'fflate';

const escaped = (text) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

function cellXml(value, address) {
  if (value === null) return '';
  return typeof value === 'number'
    ? `<c r="${address}"><v>${value}</v></c>`
    : `<c r="${address}" t="inlineStr"><is><t>${escaped(value)}</t></is></c>`;
}

const rowXml = (cells, index) =>
  `<row r="${index + 1}">${cells.map((value, column) => cellXml(value, String.fromCharCode(65 + column) + (index + 1))).join('')}</row>`;

export const rowsXml = (rows) => rows.map(rowXml).join('');

/** An XLSX file from `{sheet name: rows}`. A sheet given as a string is its rows' XML. The sheet "Hidden" is hidden. */
export function workbook(sheets, otherEntries = {}) {
  const names = Object.keys(sheets);
  const relationships = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const entries = {
    '[Content_Types].xml': '<Types><Default Extension="xml" ContentType="application/xml"/></Types>',
    '_rels/.rels': `<Relationships><Relationship Id="w" Type="${relationships}/officeDocument" Target="xl/workbook.xml"/></Relationships>`,
    'xl/workbook.xml': `<workbook xmlns:r="${relationships}"><sheets>${names.map((name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="s${index}" state="${name === 'Hidden' ? 'hidden' : 'visible'}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${names.map((_, index) => `<Relationship Id="s${index}" Type="${relationships}/worksheet" Target="worksheets/s${index}.xml"/>`).join('')}</Relationships>`,
  };
  names.forEach((name, index) => {
    const rows = typeof sheets[name] === 'string' ? sheets[name] : rowsXml(sheets[name]);
    entries[`xl/worksheets/s${index}.xml`] = `<worksheet><sheetData>${rows}</sheetData></worksheet>`;
  });
  const packed = Object.fromEntries(Object.entries(entries).map(([path, xml]) => [path, strToU8(xml)]));
  return Buffer.from(zipSync({ ...packed, ...otherEntries }, { level: 1 }));
}
