import Papa from 'papaparse';

import {
  cleanText,
  COLUMN_ALIASES,
  ImportError,
  normalizeColumnName,
  type PlaceRow,
} from '@/scripts/places/placeRow';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE_NUMBER = 50;
/** Accepted as the name only when no other column is, since OpenStreetMap uses them as tags. */
const FALLBACK_NAME_COLUMNS = ['place', 'station', 'stop', 'location', 'landmark'];

interface CsvHeader {
  columnNames: string[];
  delimiter: string;
  lineCount: number;
}

function parseColumnNames(line: string, delimiter: string): string[] {
  const columnNames = (Papa.parse<string[]>(line, { delimiter }).data[0] ?? []).map(normalizeColumnName);
  if (COLUMN_ALIASES.name.some((alias) => columnNames.includes(alias))) return columnNames;
  const nameColumn = FALLBACK_NAME_COLUMNS.find((alias) => columnNames.includes(alias));
  return columnNames.map((columnName) => (columnName === nameColumn ? 'name' : columnName));
}

function findHeader(lines: readonly string[]): CsvHeader {
  const { name, lat, lng } = COLUMN_ALIASES;
  for (const [lineIndex, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const columnNames = parseColumnNames(line, delimiter);
      if ([name, lat, lng].every((aliases) => aliases.some((alias) => columnNames.includes(alias)))) {
        return { columnNames, delimiter, lineCount: lineIndex + 1 };
      }
    }
  }
  throw new ImportError(
    `no header with a name, a latitude and a longitude column in the first ${MAX_HEADER_LINE_NUMBER} lines. ` +
      'Name the columns name, lat, lng or stop_name, stop_lat, stop_lon.',
  );
}

/** Calls `onRow` for each non-empty row below the header, with null for a row that has surplus fields. */
export function parseCsv(text: string, onRow: (row: PlaceRow | null) => void): void {
  const normalizedText = text.replace(/\r\n?/g, '\n');
  const leadingLines = normalizedText.split('\n', MAX_HEADER_LINE_NUMBER);
  const { columnNames, delimiter, lineCount } = findHeader(leadingLines);
  const body = normalizedText.slice(leadingLines.slice(0, lineCount).join('\n').length + 1);
  let rowOffset = 0;

  Papa.parse<string[]>(body, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }) {
      // An unbalanced quote makes the parser read the following rows as one field.
      if (errors.length > 0) {
        const lineNumber = lineCount + body.slice(0, rowOffset).split('\n').length;
        throw new ImportError(
          `line ${lineNumber} has an unbalanced quote. Write a quote inside a field as "".`,
        );
      }
      rowOffset = meta.cursor;
      const values = data.map(cleanText);
      if (!values.some(Boolean)) return;
      const row: PlaceRow = {};
      columnNames.forEach((columnName, columnIndex) => (row[columnName] ||= values[columnIndex]));
      onRow(values.slice(columnNames.length).some(Boolean) ? null : row);
    },
  });
}
