import { useState } from 'react';
import { AppText } from '../../components/app-text/AppText';
import { Button } from '../../components/button/Button';
import { DeletedScreen } from '../../components/screen/DeletedScreen';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { TextSheet } from '../../components/text-sheet/TextSheet';
import { packItem } from '../../features/packing/packingChanges';
import { useCommit } from '../../hooks/useCommit';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { overrideReasonSchema } from '../../validation/overrideReasonSchema';

export const VerifyScreen = ({ navigation, route }: ScreenProps<'Verify'>) => {
  const commit = useCommit();
  const item = useRecords((records) => records.get('shootItem', route.params.shootItemId));
  const [isOverriding, setIsOverriding] = useState(false);
  if (!item) return <DeletedScreen noun="item" />;

  const override = (overrideReason: string) => {
    const verification = {
      verifyResult: 'mismatch_override',
      overrideReason,
      verifiedPhotoPath: null,
    } as const;
    const isSaved = commit((records) => packItem(records, item.id, { verification }));
    if (isSaved) navigation.goBack();
    return isSaved;
  };

  return (
    <Screen
      title="Verify"
      actions={<Button label="Override with a reason" onPress={() => setIsOverriding(true)} />}
    >
      <ScrollContent>
        <AppText variant="heading">{item.nameSnapshot}</AppText>
      </ScrollContent>
      {isOverriding && (
        <TextSheet
          title="Override"
          field={{ label: 'Reason' }}
          initialText=""
          schema={overrideReasonSchema}
          saveLabel="Pack anyway"
          onSave={override}
          onClose={() => setIsOverriding(false)}
        />
      )}
    </Screen>
  );
};
