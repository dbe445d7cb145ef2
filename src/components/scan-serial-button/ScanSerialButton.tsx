type Props = { onChoose(serial: string): void };

export const ScanSerialButton = (_props: Props) => null;
