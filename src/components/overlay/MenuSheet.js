import { View } from 'react-native';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { SheetIntro } from './SheetIntro';

export function MenuSheet({ title, items, onClose }) {
  return (
    <>
      <View>
        <SheetIntro title={title} />
        {items.map((item) => (
          <ListRow key={item.label} {...item} hasChevron={false} onPress={() => onClose(item)} />
        ))}
      </View>
      <Button label="Cancel" variant="secondary" onPress={() => onClose()} />
    </>
  );
}
