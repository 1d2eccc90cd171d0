import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useAnnouncement } from './useAnnouncement';

test('each new message is announced once, and a missing one is not', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const { rerender } = renderHook(useAnnouncement);
  for (const message of ['Enter a weight', 'Enter a weight', undefined, 'Too low']) rerender(message);
  expect(announce.mock.calls).toEqual([['Enter a weight'], ['Too low']]);
});
