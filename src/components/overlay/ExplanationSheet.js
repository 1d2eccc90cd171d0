import { Button } from '../Button';
import { SheetIntro } from './SheetIntro';

export function ExplanationSheet({ title, text, onClose }) {
  return (
    <>
      <SheetIntro title={title} message={text} />
      <Button label="Got it" variant="secondary" onPress={() => onClose()} />
    </>
  );
}
