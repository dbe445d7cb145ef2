import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { AppText } from '../../components/app-text/AppText';
import { Button } from '../../components/button/Button';
import { SectionTitle } from '../../components/section-title/SectionTitle';
import { planGear } from '../../features/gear-proposals/acceptProposals';
import type { OwnedGearIndex } from '../../features/gear-proposals/ownedGear';
import {
  correctProposal,
  listProposals,
  type Proposal,
  type ProposalList,
  restoreRemovedProposals,
} from '../../features/gear-proposals/proposalList';
import { formatCount } from '../../features/text/text';
import { ProposalRow } from './ProposalRow';
import { ProposalSheet } from './ProposalSheet';

type Props = {
  list: ProposalList;
  ownedGearIndex: OwnedGearIndex;
  hint: string;
  onChange(list: ProposalList): void;
};

export const ProposalSection = ({ list, ownedGearIndex, hint, onChange }: Props) => {
  const [openProposal, setOpenProposal] = useState<Proposal>();
  const proposals = listProposals(list);
  const removedCount = list.parsedItems.length - proposals.length;

  function openSheet(proposal: Proposal) {
    Keyboard.dismiss();
    setOpenProposal(proposal);
  }

  return (
    <View>
      <SectionTitle title="Found" count={proposals.length} />
      {proposals.map((proposal) => (
        <ProposalRow
          key={proposal.key}
          plan={planGear(ownedGearIndex, proposal)}
          onPress={() => openSheet(proposal)}
          onRemove={() => onChange(correctProposal(list, proposal.key, { isRemoved: true }))}
        />
      ))}
      <AppText variant="caption" tone="muted" className="py-3">
        {proposals.length > 0 ? hint : 'You removed every item.'}
      </AppText>
      {removedCount > 0 && (
        <Button
          label={`Restore ${formatCount(removedCount, 'removed item')}`}
          variant="link"
          onPress={() => onChange(restoreRemovedProposals(list))}
        />
      )}
      {openProposal && (
        <ProposalSheet
          proposal={openProposal}
          ownedGearIndex={ownedGearIndex}
          onSave={(correction) => onChange(correctProposal(list, openProposal.key, correction))}
          onClose={() => setOpenProposal(undefined)}
        />
      )}
    </View>
  );
};
