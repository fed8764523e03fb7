import { posix } from 'node:path';
import { findKey } from 'es-toolkit';
import { BUILT_IN_FORMATS, formatNumber } from './formatNumber';
import { visitElements } from './workbookParts';

interface DisplayedCell {
  rowIndex: number;
  columnIndex: number;
  text: string;
}

interface PartPaths {
  styles?: string;
  bySheetName: Map<string, string>;
}

function readPartPaths(bytes: Buffer): PartPaths {
  const sheetNamesById = new Map<string | undefined, string | undefined>();
  visitElements(bytes, 'xl/workbook.xml', ({ name, attributes }) => {
    if (name === 'sheet') {
      const idKey = findKey(attributes, (_value, key) => key.endsWith(':id'));
      sheetNamesById.set(attributes[idKey ?? 'id'], attributes.name);
    }
  });
  const paths: PartPaths = { bySheetName: new Map() };
  visitElements(bytes, 'xl/_rels/workbook.xml.rels', ({ attributes }) => {
    const path = posix.resolve('/xl', attributes.Target ?? '').slice(1);
    const sheetName = sheetNamesById.get(attributes.Id);
    if (sheetName !== undefined) {
      paths.bySheetName.set(sheetName, path);
    } else if (attributes.Type?.endsWith('/styles')) {
      paths.styles = path;
    }
  });
  return paths;
}

/** Returns the number format of each cell style, by style index. */
function readNumberFormats(
  bytes: Buffer,
  stylesPath: string | undefined,
): (string | undefined)[] {
  const formatsById = new Map(BUILT_IN_FORMATS);
  const formatIds: number[] = [];
  visitElements(bytes, stylesPath, ({ parent, attributes }) => {
    const formatId = Number(attributes.numFmtId);
    if (parent?.name === 'numFmts' && attributes.formatCode) {
      formatsById.set(formatId, attributes.formatCode);
    } else if (parent?.name === 'cellXfs') {
      formatIds.push(formatId);
    }
  });
  return formatIds.map(formatId => formatsById.get(formatId));
}

/** Parses a reference such as AB12. */
function parseReference(reference: string): Omit<DisplayedCell, 'text'> {
  let columnNumber = 0;
  for (const letter of reference.replace(/\d/g, '')) {
    columnNumber = columnNumber * 26 + letter.charCodeAt(0) - 64;
  }
  return {
    rowIndex: Number(reference.replace(/\D/g, '')) - 1,
    columnIndex: columnNumber - 1,
  };
}

/**
 * Calls `onCell` for each formatted number and each error of a sheet, because
 * read-excel-file exposes no number format and reads an error as an empty cell.
 */
export function visitDisplayedCells(
  bytes: Buffer,
  sheetName: string,
  onCell: (cell: DisplayedCell) => void,
): void {
  const paths = readPartPaths(bytes);
  const formats = readNumberFormats(bytes, paths.styles);
  visitElements(bytes, paths.bySheetName.get(sheetName), element => {
    if (element.name !== 'v' || !element.parent) {
      return;
    }
    const {
      r: reference = '',
      t: type = 'n',
      s: styleIndex = 0,
    } = element.parent.attributes;
    const format = formats[Number(styleIndex)];
    if (type === 'e') {
      onCell({ ...parseReference(reference), text: element.text });
    } else if (type === 'n' && format && element.text !== '') {
      const text = formatNumber(Number(element.text), format);
      if (text !== undefined) {
        onCell({ ...parseReference(reference), text });
      }
    }
  });
}
