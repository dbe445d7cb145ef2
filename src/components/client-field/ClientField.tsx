import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';
import { listClientNames, suggestClientNames } from '../../features/shoots/clients';
import { useAccount } from '../../hooks/useAccount';
import { ListRow } from '../list-row/ListRow';
import { type FormFieldProps, FormTextField } from '../text-field/FormTextField';

/** A client name that completes from the account's kits and shoots. */
export const ClientField = <Values extends FieldValues, Output>(props: FormFieldProps<Values, Output>) => {
  const { records } = useAccount().store;
  const [clientNames] = useState(() => listClientNames(records));
  const { field, fieldState } = useController(props);
  const suggestions = fieldState.isDirty ? suggestClientNames(clientNames, field.value ?? '') : [];
  return (
    <View>
      <FormTextField label="Client (optional)" autoCapitalize="words" {...props} />
      {suggestions.map((name) => (
        <ListRow
          key={name}
          title={name}
          titleTone="muted"
          statusLabel="suggested client"
          onPress={() => field.onChange(name)}
        />
      ))}
    </View>
  );
};
