import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { usePhotoScan } from '../../hooks/usePhotoScan';
import { IconButton } from '../icon-button/IconButton';
import { ScanSerialSheet } from './ScanSerialSheet';

type Props = { onChoose(serial: string): void };

const ScanSerialControl = ({ onChoose, onClose }: Props & { onClose(): void }) => {
  const photoScan = usePhotoScan();
  const { photoUri, cameraProblem, startScan } = photoScan;
  // iOS cannot present the sheet while it presents the camera, so the sheet waits for the camera's result.
  const hasResult = photoUri !== undefined || (cameraProblem !== undefined && cameraProblem !== 'cancelled');

  return (
    <>
      <IconButton
        icon={ScanLine}
        label="Scan the serial"
        onPress={() => {
          Keyboard.dismiss();
          void startScan();
        }}
      />
      {hasResult && (
        <ScanSerialSheet
          photoScan={photoScan}
          onChoose={(serial) => {
            onChoose(serial);
            onClose();
          }}
          onClose={onClose}
        />
      )}
    </>
  );
};

/** Photographs a label and lets the user pick the serial among the numbers on it. The photo is not kept. */
export const ScanSerialButton = ({ onChoose }: Props) => {
  // A new key discards the scan and its photo.
  const [scanCount, setScanCount] = useState(0);
  return (
    <ScanSerialControl key={scanCount} onChoose={onChoose} onClose={() => setScanCount(scanCount + 1)} />
  );
};
