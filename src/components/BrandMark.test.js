import { render, screen } from '@testing-library/react-native';
import fs from 'node:fs';
import { Circle, Path } from 'react-native-svg';

import { BrandMark } from './BrandMark';

test('BrandMark has the geometry of the SVG source of the app icon', () => {
  const markSvg = fs.readFileSync('assets/images/mark.svg', 'utf8');
  render(<BrandMark size={24} color="#22708A" />);
  const { cx, cy, r } = screen.UNSAFE_getByType(Circle).props;
  expect(markSvg).toContain(`d="${screen.UNSAFE_getByType(Path).props.d}"`);
  expect(markSvg).toContain(`cx="${cx}" cy="${cy}" r="${r}"`);
});
