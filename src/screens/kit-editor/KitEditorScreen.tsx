import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { Button } from '../../components/button/Button';
import { ClientField } from '../../components/client-field/ClientField';
import { GearLinesEditor } from '../../components/gear-lines/GearLinesEditor';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { FormTextField } from '../../components/text-field/FormTextField';
import {
  createKit,
  deleteKit,
  EMPTY_KIT_DRAFT,
  getKitDraft,
  updateKit,
} from '../../features/kits/kitChanges';
import { useCommit } from '../../hooks/useCommit';
import { useConfirmedDelete } from '../../hooks/useConfirmedDelete';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useEditor } from '../../hooks/useEditor';
import type { ScreenProps } from '../../navigation/routes';
import { kitSchema } from '../../validation/kitSchema';

export const KitEditorScreen = ({ navigation, route }: ScreenProps<'KitEditor'>) => {
  const { kitId } = route.params ?? {};
  const commit = useCommit();
  const confirmDelete = useConfirmedDelete();
  const { id, isNew, initialDraft } = useEditor(kitId, (records) =>
    kitId ? getKitDraft(records, kitId) : EMPTY_KIT_DRAFT,
  );
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(kitSchema),
    defaultValues: initialDraft,
  });
  const { field: lines } = useController({ control, name: 'lines' });
  const leave = useDiscardGuard(formState.isDirty);

  const save = handleSubmit((draft) => {
    const isSaved = commit((records) =>
      isNew ? createKit(records, id, draft) : updateKit(records, id, initialDraft, draft),
    );
    if (isSaved) leave(navigation.goBack);
  });

  async function handleDelete() {
    const consequence = 'Your gear stays, and shoots planned from this kit keep their lists.';
    if (await confirmDelete(initialDraft.name, consequence, deleteKit(id))) leave(navigation.goBack);
  }

  return (
    <Screen
      title={isNew ? 'New kit' : 'Edit kit'}
      actions={<Button label="Save kit" variant="primary" onPress={save} />}
    >
      <ScrollContent className="gap-4">
        <FormTextField
          control={control}
          name="name"
          label="Kit name"
          placeholder="Real estate, wedding, drone..."
        />
        <ClientField control={control} name="clientName" />
        <GearLinesEditor
          screenName="KitEditor"
          lines={lines.value}
          emptyMessage="Add the gear that you take to this kind of shoot."
          onChange={lines.onChange}
        />
        {!isNew && (
          <Button label="Delete kit" variant="destructive" className="mt-6" onPress={handleDelete} />
        )}
      </ScrollContent>
    </Screen>
  );
};
