import {chunk} from 'es-toolkit';
import type {ReactNode} from 'react';
import {
  formatCell,
  type Cell,
  type Column,
  type LabeledText,
  type PartyBlock,
} from '../layout/documentLayout';
import type {TablePart} from './paginate';

interface BoxesProps {
  boxes: (LabeledText | PartyBlock)[];
  boxesPerRow: number;
}

/** A ruled grid. The last box fills the rest of its row. */
export function Boxes({boxes, boxesPerRow}: BoxesProps): ReactNode {
  if (boxes.length === 0) {
    return null;
  }
  return (
    <table className="boxes">
      <tbody>
        {chunk(boxes, boxesPerRow).map((row, rowIndex) => (
          <tr key={rowIndex}>
            {row.map((box, index) => (
              <td key={box.label} colSpan={box === row.at(-1) ? boxesPerRow - index : 1}>
                <div className="label">{box.label}</div>
                {'name' in box && <div className="party-name">{box.name}</div>}
                {box.text}
              </td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}

function getColumnClass(column: Column): string | undefined {
  return column.isNumeric ? 'numeric' : undefined;
}

function Cells({columns, cells}: {columns: Column[]; cells: Cell[]}): ReactNode {
  return columns.map((column, index) => (
    <td key={index} className={getColumnClass(column)}>
      {formatCell(cells[index] ?? '')}
    </td>
  ));
}

export function LinesTable({table: {columns, totals}, rows, hasTotals}: TablePart): ReactNode {
  return (
    <table className="lines">
      <thead>
        <tr>
          {columns.map((column, index) => (
            <th key={index} className={getColumnClass(column)} style={{width: column.width}}>
              {column.label}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map((cells, index) => (
          <tr key={index}>
            <Cells columns={columns} cells={cells} />
          </tr>
        ))}
        {hasTotals && (
          <tr className="totals">
            <Cells columns={columns} cells={totals} />
          </tr>
        )}
      </tbody>
    </table>
  );
}

export function Signatures({signatures}: {signatures: LabeledText[]}): ReactNode {
  return (
    signatures.length > 0 && (
      <div className="signatures">
        {signatures.map(({label, text}) => (
          <div key={label}>
            <div className="label">{label}</div>
            {text}
          </div>
        ))}
      </div>
    )
  );
}
