import { CONFIRMATION_WORD, DELETE_DATA_DEFAULTS, deleteDataSchema } from '../../forms/deleteDataForm';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServiceContext } from '../../hooks/useServices';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { TextField } from '../form/TextField';
import { FormContent } from '../layout/FormContent';

/** The typed confirmation of a `deletion` mutation, below `children`, which say what is deleted. */
export function DeleteDataForm({ deletion, isDisabled, children }) {
  const { storeName } = useServiceContext().healthSource;
  const { control, handleSubmit } = useSchemaForm(deleteDataSchema, DELETE_DATA_DEFAULTS);
  return (
    <FormContent
      footer={
        <Button
          label="Delete everything"
          icon="trash"
          variant="destructive"
          isBusy={deletion.isPending}
          disabled={isDisabled}
          onPress={handleSubmit(() => deletion.mutate())}
        />
      }
    >
      {children}
      <Banner
        tone="info"
        title="Health permission remains"
        message={`Formline keeps its permission to read ${storeName} until you turn it off in your phone’s settings. Nothing in ${storeName} is deleted.`}
      />
      <TextField
        control={control}
        name="confirmation"
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </FormContent>
  );
}
