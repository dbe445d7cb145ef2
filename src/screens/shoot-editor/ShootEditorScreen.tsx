import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/button/Button';
import { ClientField } from '../../components/client-field/ClientField';
import { GearLinesEditor } from '../../components/gear-lines/GearLinesEditor';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { SectionTitle } from '../../components/section-title/SectionTitle';
import { FormTextField } from '../../components/text-field/FormTextField';
import { showErrorToast } from '../../components/toast/toast';
import type { RecordReader } from '../../features/records/types';
import {
  createShootDraftFromKit,
  getNextStopDraft,
  getShootCopyDraft,
} from '../../features/shoots/newShootDrafts';
import { createShoot, updateShoot } from '../../features/shoots/shootChanges';
import {
  applyDefaultTitle,
  createEmptyShootDraft,
  getShootDraft,
  type ShootDraft,
} from '../../features/shoots/shootDraft';
import { useCommit } from '../../hooks/useCommit';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useEditor } from '../../hooks/useEditor';
import { useServices } from '../../hooks/useServices';
import { openShootScreen } from '../../navigation/openShootScreen';
import type { RouteParams, ScreenProps } from '../../navigation/routes';
import { shootSchema } from '../../validation/shootSchema';
import { KitChoices } from './KitChoices';
import { LockboxField } from './LockboxField';
import { TimeFields } from './TimeFields';
import { useShootGear } from './useShootGear';

function getInitialDraft(records: RecordReader, params: RouteParams['ShootEditor'], now: Date): ShootDraft {
  if (params?.shootId) return getShootDraft(records, params.shootId);
  if (params?.copyOfShootId) return getShootCopyDraft(records, params.copyOfShootId, now);
  if (params?.afterShootId) return getNextStopDraft(records, params.afterShootId, now);
  if (params?.kitId) return createShootDraftFromKit(records, params.kitId, now);
  return createEmptyShootDraft(now);
}

export const ShootEditorScreen = ({ navigation, route }: ScreenProps<'ShootEditor'>) => {
  const { getTime } = useServices();
  const commit = useCommit();
  const { id, isNew, initialDraft } = useEditor(route.params?.shootId, (records) =>
    getInitialDraft(records, route.params, new Date(getTime())),
  );
  const { control, handleSubmit, formState } = useForm<ShootDraft>({
    resolver: (draft, context, options) =>
      zodResolver(shootSchema)(applyDefaultTitle(draft), context, options),
    defaultValues: initialDraft,
  });
  const { kitProps, lineProps } = useShootGear(control, id);
  const leaveEditor = useDiscardGuard(formState.isDirty);

  const saveShoot = handleSubmit(
    (draft) => {
      const isSaved = commit((records) =>
        isNew ? createShoot(records, id, draft) : updateShoot(records, id, initialDraft, draft),
      );
      if (isSaved)
        leaveEditor(isNew ? () => openShootScreen(navigation, 'ShootDetail', id) : navigation.goBack);
    },
    // The time fields cannot take focus, so they may be scrolled out of view.
    ({ start, end }) => {
      const message = (start ?? end)?.message;
      if (message) showErrorToast(message);
    },
  );

  return (
    <Screen
      title={isNew ? 'New shoot' : 'Edit shoot'}
      actions={<Button label="Save shoot" variant="primary" onPress={saveShoot} />}
    >
      <ScrollContent className="gap-4">
        <FormTextField control={control} name="title" label="Title" placeholder="Defaults to the address" />
        <ClientField control={control} name="clientName" />
        <TimeFields control={control} />
        <KitChoices control={control} {...kitProps} />
        <SectionTitle title="On site" />
        <FormTextField control={control} name="address" label="Address (optional)" autoCapitalize="words" />
        <LockboxField control={control} hasStoredCode={initialDraft.lockboxCode !== null} />
        <FormTextField multiline control={control} name="notes" label="Notes (optional)" />
        <GearLinesEditor
          screenName="ShootEditor"
          emptyMessage="Choose a kit, or add gear for this shoot alone."
          {...lineProps}
        />
      </ScrollContent>
    </Screen>
  );
};
