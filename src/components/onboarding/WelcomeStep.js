import { useRef } from 'react';
import { useRestoreFlow } from '../backup/useRestoreFlow';
import { Button } from '../Button';
import { FormContent } from '../layout/FormContent';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { SportsField } from '../settings/SportsField';
import { WelcomeHero } from './WelcomeHero';

export function WelcomeStep({ form, onContinue, onOpenPrivacy }) {
  const { startRestore, isRestoring } = useRestoreFlow();
  const scrollRef = useRef(null);

  // With large text, the sports and their error are below the fold.
  function submitSports() {
    return form.handleSubmit(onContinue, () => scrollRef.current.scrollToEnd())();
  }

  return (
    <FormContent
      scrollRef={scrollRef}
      footer={
        <>
          <Button label="Get started" disabled={isRestoring} onPress={submitSports} />
          <Button label="Restore from a backup" variant="link" isBusy={isRestoring} onPress={startRestore} />
        </>
      }
    >
      <WelcomeHero />
      <SportsField control={form.control} label="Which sports do you train?" />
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
