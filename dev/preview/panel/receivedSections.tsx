import { formatSize } from '../../../src/lib/formatting';
import type { ReceivedFirmware, ReceivedUpload } from '../../simulator/simulatorControl';
import { Card } from './controls';

interface TableCardProps {
  title: string;
  emptyMessage: string;
  columnNames: string[];
  rows: string[][];
}

const TableCard = ({ title, emptyMessage, columnNames, rows }: TableCardProps) => (
  <Card title={title} accessory={rows.length > 0 && <span className="badge">{rows.length}</span>}>
    {rows.length === 0 ? (
      <p className="caption">{emptyMessage}</p>
    ) : (
      <div className="table-scroller" tabIndex={0}>
        <table>
          <thead>
            <tr>
              {columnNames.map(name => (
                <th key={name}>{name}</th>
              ))}
            </tr>
          </thead>
          <tbody>
            {rows.map((cells, rowIndex) => (
              <tr key={rowIndex}>
                {cells.map((text, columnIndex) => (
                  <td key={columnIndex}>{text || '–'}</td>
                ))}
              </tr>
            ))}
          </tbody>
        </table>
      </div>
    )}
  </Card>
);

export const ReceivedUploadsSection = ({ uploads }: { uploads: ReceivedUpload[] }) => (
  <TableCard
    title="Received by support"
    emptyMessage="Nothing yet. Logs that the app sends to support appear here."
    columnNames={['File', 'Size', 'Reference', 'Note', 'Contact']}
    rows={uploads.map(({ fileName, sizeBytes, referenceCode, note, contact }) => [
      fileName,
      formatSize(sizeBytes),
      referenceCode,
      note,
      contact,
    ])}
  />
);

export const ReceivedFirmwareSection = ({ packages }: { packages: ReceivedFirmware[] }) => (
  <TableCard
    title="Received by devices"
    emptyMessage="Nothing yet. Firmware that the app installs appears here."
    columnNames={['Serial', 'Firmware version', 'Size']}
    rows={packages.map(({ serial, version, sizeBytes }) => [
      serial,
      version ?? 'Invalid package',
      formatSize(sizeBytes),
    ])}
  />
);
