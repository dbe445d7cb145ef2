import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { Button } from '../../components/button/Button';
import { CategoryPicker } from '../../components/category-picker/CategoryPicker';
import { ScanSerialButton } from '../../components/scan-serial-button/ScanSerialButton';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { SectionTitle } from '../../components/section-title/SectionTitle';
import { SwitchRow } from '../../components/switch-row/SwitchRow';
import { FormTextField } from '../../components/text-field/FormTextField';
import { createGear, EMPTY_GEAR, type GearFields, updateGear } from '../../features/gear/gearChanges';
import { requireRecord } from '../../features/records/requireRecord';
import { useCommit } from '../../hooks/useCommit';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useEditor } from '../../hooks/useEditor';
import { returnGear } from '../../navigation/returnGear';
import type { ScreenProps } from '../../navigation/routes';
import { gearSchema } from '../../validation/gearSchema';

export const GearEditorScreen = ({ navigation, route }: ScreenProps<'GearEditor'>) => {
  const { gearId, name = '', returnTo } = route.params ?? {};
  const commit = useCommit();
  const { id, isNew, initialDraft } = useEditor<GearFields>(gearId, (records) =>
    gearId ? requireRecord(records, 'gearItem', gearId) : { ...EMPTY_GEAR, name },
  );
  const { control, handleSubmit, setValue, formState } = useForm<GearFields>({
    resolver: zodResolver(gearSchema),
    defaultValues: initialDraft,
  });
  const { field: category } = useController({ control, name: 'category' });
  const { field: highValue } = useController({ control, name: 'highValue' });
  const leave = useDiscardGuard(formState.isDirty);

  const save = handleSubmit((fields) => {
    const isSaved = commit((records) =>
      isNew ? createGear(id, fields) : updateGear(records, id, initialDraft, fields),
    );
    if (!isSaved) return;
    leave(
      returnTo
        ? () => navigation.dispatch(returnGear(returnTo, [{ gearId: id, quantity: 1 }]))
        : navigation.goBack,
    );
  });

  return (
    <Screen
      title={isNew ? 'New gear' : 'Edit gear'}
      actions={<Button label="Save gear" variant="primary" onPress={save} />}
    >
      <ScrollContent className="gap-4">
        <FormTextField control={control} name="name" label="Name" autoCorrect={false} />
        <CategoryPicker value={category.value} onChange={category.onChange} />
        <SwitchRow
          title="High-value"
          detail="Verify it with a photo each time you pack"
          value={highValue.value}
          onChange={highValue.onChange}
        />
        <SectionTitle title="Details" />
        <FormTextField
          control={control}
          name="brand"
          label="Brand (optional)"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField control={control} name="model" label="Model (optional)" autoCorrect={false} />
        <FormTextField
          isCode
          control={control}
          name="serial"
          label="Serial (optional)"
          autoCapitalize="characters"
          autoCorrect={false}
          trailing={
            <ScanSerialButton onChoose={(serial) => setValue('serial', serial, { shouldDirty: true })} />
          }
        />
      </ScrollContent>
    </Screen>
  );
};
