import { useRestoreFlow } from '../backup/useRestoreFlow';
import { Button } from '../Button';
import { FormContent } from '../layout/FormContent';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { SportsField } from '../settings/SportsField';
import { WelcomeHero } from './WelcomeHero';

export function WelcomeStep({ control, onContinue, onOpenPrivacy }) {
  const { startRestore, isRestoring } = useRestoreFlow();
  return (
    <FormContent
      footer={
        <>
          <Button label="Get started" disabled={isRestoring} onPress={onContinue} />
          <Button label="Restore from a backup" variant="link" isBusy={isRestoring} onPress={startRestore} />
        </>
      }
    >
      <WelcomeHero />
      <SportsField control={control} label="Which sports do you train?" />
      <ListGroup>
        <ListRow
          icon="lock-closed"
          iconColor="statusSuccess"
          label="Nothing leaves this phone"
          description="No account, no tracking. Read about privacy."
          onPress={onOpenPrivacy}
        />
      </ListGroup>
    </FormContent>
  );
}
