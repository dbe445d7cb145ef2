import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { View } from 'react-native';
import type { Shoot } from '../../features/records/types';
import { setShootNotes } from '../../features/shoots/shootChanges';
import { useCommit } from '../../hooks/useCommit';
import { notesSchema } from '../../validation/shootSchema';
import { AppText } from '../app-text/AppText';
import { IconButton } from '../icon-button/IconButton';
import { SectionTitle } from '../section-title/SectionTitle';
import { TextSheet } from '../text-sheet/TextSheet';

export const ShootNotes = ({ shoot }: { shoot: Shoot }) => {
  const commit = useCommit();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <View className="gap-3">
      <SectionTitle
        title="Notes"
        action={
          <IconButton
            icon={Pencil}
            label="Edit notes"
            tone="muted"
            className="-mr-3"
            onPress={() => setIsEditing(true)}
          />
        }
      />
      <AppText selectable variant="prose" tone={shoot.notes ? 'foreground' : 'muted'}>
        {shoot.notes || 'No notes yet.'}
      </AppText>
      {isEditing && (
        <TextSheet
          title="Notes"
          field={{ label: 'Shoot notes', isLabelHidden: true, multiline: true }}
          initialText={shoot.notes}
          schema={notesSchema}
          onSave={(notes) => commit((records) => setShootNotes(records, shoot.id, notes))}
          onClose={() => setIsEditing(false)}
        />
      )}
    </View>
  );
};
