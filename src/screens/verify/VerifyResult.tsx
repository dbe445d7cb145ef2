import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { FactRow } from '../../components/fact-row/FactRow';
import { Notice } from '../../components/notice/Notice';
import { ReadingIndicator } from '../../components/serial-scan/ReadingIndicator';
import { SerialChoices } from '../../components/serial-scan/SerialChoices';
import { getShootItemId } from '../../features/records/naturalIds';
import type { GearItem, RecordReader, ShootItem } from '../../features/records/types';
import type { ScanOutcome } from '../../features/verify/evaluateScan';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRecords } from '../../hooks/useRecords';
import { MarkedSerialRow } from './MarkedSerialRow';
import { CAMERA_PROBLEMS } from './PhotoFrame';
import type { VerificationFlow } from './useVerification';

type NoticeProps = ComponentProps<typeof Notice>;

const PACKED_NOTICE: NoticeProps = {
  title: 'Packed',
  message: 'Is one of these the serial? Save it, and Kitcall checks it next time.',
  tone: 'foreground',
  icon: CircleCheck,
};

const OUTCOME_NOTICES: Record<Exclude<ScanOutcome['kind'], 'otherGear'>, NoticeProps> = {
  match: { title: 'Match', message: 'The serial is right.', tone: 'foreground', icon: CircleCheck },
  noSerial: {
    title: 'Photo taken',
    message: 'That is enough to pack it.',
    tone: 'foreground',
    icon: CircleCheck,
  },
  mismatch: { title: 'No match', message: 'Is this a different item?', tone: 'danger', icon: CircleX },
  unreadable: { title: 'Nothing readable', message: 'Move closer, add light and try again.' },
  readerFailed: {
    title: "Couldn't read it",
    message: 'The text reader failed. An override keeps this photo.',
  },
};

function describeOtherGear(records: RecordReader, item: ShootItem, gear: GearItem): NoticeProps {
  const otherItem = records.get('shootItem', getShootItemId(item.shootId, gear.id));
  const sentences = [
    `This is your ${gear.name === item.nameSnapshot ? 'other ' : ''}${gear.name}.`,
    !otherItem && "It isn't on this list.",
    otherItem?.packed && 'It is already packed.',
  ];
  return { title: 'Different item', message: sentences.filter(Boolean).join(' '), icon: CircleX };
}

function getNotice(records: RecordReader, item: ShootItem, flow: VerificationFlow): NoticeProps | undefined {
  const { outcome, serialCandidates, cameraProblem } = flow;
  if (serialCandidates) return PACKED_NOTICE;
  if (!outcome) return undefined;
  if (cameraProblem && cameraProblem !== 'cancelled') return CAMERA_PROBLEMS[cameraProblem];
  return outcome.kind === 'otherGear'
    ? describeOtherGear(records, item, outcome.gear)
    : OUTCOME_NOTICES[outcome.kind];
}

type Props = { item: ShootItem; flow: VerificationFlow; serial: string | undefined };

const SerialFacts = ({ flow: { outcome }, serial }: Omit<Props, 'item'>) =>
  outcome?.kind === 'mismatch' ? (
    <>
      <MarkedSerialRow label="Expected" characters={outcome.comparison.expected} />
      <MarkedSerialRow label="Read" characters={outcome.comparison.read} />
    </>
  ) : (
    <>
      {serial ? <FactRow label="Expected" variant="code" value={serial} /> : null}
      {outcome?.kind === 'otherGear' && (
        <FactRow label="Read" variant="code" value={outcome.gear.serial ?? ''} />
      )}
    </>
  );

export const VerifyResult = ({ item, flow, serial }: Props) => {
  const notice = useRecords((records) => getNotice(records, item, flow));
  useAnnouncement(notice && `${notice.title}. ${notice.message}`);
  return (
    <View>
      {flow.activity === 'reading' && <ReadingIndicator />}
      {notice && <Notice {...notice} />}
      {flow.serialCandidates ? (
        <View className="pt-3">
          <SerialChoices candidates={flow.serialCandidates} onChoose={flow.saveSerial} />
        </View>
      ) : (
        <SerialFacts flow={flow} serial={serial} />
      )}
    </View>
  );
};
