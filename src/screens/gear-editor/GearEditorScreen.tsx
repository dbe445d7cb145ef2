import { useController, useWatch } from 'react-hook-form';
import { Button } from '../../components/button/Button';
import { CategoryPicker } from '../../components/category-picker/CategoryPicker';
import { ScanSerialButton } from '../../components/scan-serial-button/ScanSerialButton';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { SectionTitle } from '../../components/section-title/SectionTitle';
import { SwitchRow } from '../../components/switch-row/SwitchRow';
import { FormTextField } from '../../components/text-field/FormTextField';
import { createGear, EMPTY_GEAR, type GearFields, updateGear } from '../../features/gear/gearChanges';
import { parseAmount } from '../../features/money/parseAmount';
import { requireRecord } from '../../features/records/requireRecord';
import { initializeCurrency } from '../../features/settings/currencySetting';
import { useCommit } from '../../hooks/useCommit';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useEditor } from '../../hooks/useEditor';
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter';
import { returnGear } from '../../navigation/returnGear';
import type { ScreenProps } from '../../navigation/routes';
import { PurchaseDateField } from './PurchaseDateField';
import { useGearForm } from './useGearForm';

export const GearEditorScreen = ({ navigation, route }: ScreenProps<'GearEditor'>) => {
  const { gearId, name = '', returnTo } = route.params ?? {};
  const commit = useCommit();
  const { id, isNew, initialDraft } = useEditor<GearFields>(gearId, (records) =>
    gearId ? requireRecord(records, 'gearItem', gearId) : { ...EMPTY_GEAR, name },
  );
  const money = useMoneyFormatter();
  const { form, changeName, chooseFields } = useGearForm(initialDraft, isNew, money.decimalSeparator);
  const { control, handleSubmit, setValue, formState } = form;
  const [category, highValue, valueText] = useWatch({ control, name: ['category', 'highValue', 'value'] });
  const purchaseDate = useController({ control, name: 'purchaseDate' });
  const amount = parseAmount(valueText.trim(), money.decimalSeparator);
  const leaveEditor = useDiscardGuard(formState.isDirty);

  const saveGear = handleSubmit((fields) => {
    const isSaved = commit((records) => [
      ...(fields.value === null ? [] : initializeCurrency(records, money.currency)),
      ...(isNew ? createGear(id, fields) : updateGear(records, id, initialDraft, fields)),
    ]);
    if (!isSaved) return;
    leaveEditor(
      returnTo
        ? () => navigation.dispatch(returnGear(returnTo, [{ gearId: id, quantity: 1 }]))
        : navigation.goBack,
    );
  });

  return (
    <Screen
      title={isNew ? 'New gear' : 'Edit gear'}
      actions={<Button label="Save gear" variant="primary" onPress={saveGear} />}
    >
      <ScrollContent className="gap-4">
        <FormTextField
          control={control}
          name="name"
          label="Name"
          autoCorrect={false}
          onChangeText={changeName}
        />
        <CategoryPicker value={category} onChange={(value) => chooseFields({ category: value })} />
        <SwitchRow
          title="High-value"
          detail="Verify it with a photo each time you pack"
          value={highValue}
          onChange={(value) => chooseFields({ highValue: value })}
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
        <SectionTitle title="For insurance" />
        <FormTextField
          control={control}
          name="value"
          label={`Value in ${money.currency} (optional)`}
          hint={amount === undefined ? undefined : money.format(amount)}
          keyboardType="decimal-pad"
        />
        <PurchaseDateField
          value={purchaseDate.field.value}
          error={purchaseDate.fieldState.error?.message}
          onChange={purchaseDate.field.onChange}
        />
      </ScrollContent>
    </Screen>
  );
};
