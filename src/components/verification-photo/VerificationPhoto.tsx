type Props = { photoPath: string; label: string };

export const VerificationPhoto = (_props: Props) => null;
