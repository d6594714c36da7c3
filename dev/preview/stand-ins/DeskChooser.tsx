import type { AxiosInstance } from 'axios';
import { useEffect, useState, type ReactElement } from 'react';
import { listDeskCodes, type FloorCodes } from './desk-codes';

interface DeskChooserProps {
  httpClient: AxiosInstance;
  onChoose(content: string): void;
}

/** A popover, so that it stays above whatever the screen draws over the viewfinder. */
export function DeskChooser({ httpClient, onChoose }: DeskChooserProps): ReactElement {
  const [floors, setFloors] = useState<FloorCodes[]>([]);

  useEffect(() => {
    listDeskCodes(httpClient).then(setFloors, console.warn);
  }, [httpClient]);

  return (
    <div
      popover="manual"
      ref={popover => popover?.showPopover()}
      className="developer-tool desk-chooser"
    >
      <select
        aria-label="Simulate a scan"
        value=""
        onChange={event => onChoose(event.target.value)}
      >
        <option value="" label="Simulate a scan…" disabled />
        <option value="https://example.com" label="Some other QR code" />
        {floors.map(floor => (
          <optgroup key={floor.name} label={floor.name}>
            {floor.desks.map(desk => (
              <option key={desk.qrToken} value={desk.qrToken} label={desk.label} />
            ))}
          </optgroup>
        ))}
      </select>
    </div>
  );
}
